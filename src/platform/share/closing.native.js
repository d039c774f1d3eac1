import { Platform } from 'react-native'

// iOS silently shows nothing while another sheet is closing.
const CLOSING_MS = Platform.select({ ios: 500, android: 0 })

export const afterSheetCloses = () => new Promise(resolve => setTimeout(resolve, CLOSING_MS))
