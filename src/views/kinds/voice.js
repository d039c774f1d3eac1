export const voice = { icon: 'microphone-outline', addOptions: [] }
