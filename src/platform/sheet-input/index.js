// The sheet's own input throws in a browser, where there is no keyboard to follow.
export { TextInput as SheetInput } from 'react-native'
