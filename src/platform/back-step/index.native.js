// The navigators and the modal layer hear a phone's Back by themselves.
export const BackStep = () => null
