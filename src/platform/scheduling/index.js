import { InteractionManager } from 'react-native'

const SLICE_MS = 10

// Without a deadline, lists wait for an idle moment to draw more rows or to finish a reorder. A browser grants none
// while a finger moves, and the late finish then cancels the next drag.
InteractionManager.setDeadline(SLICE_MS)
