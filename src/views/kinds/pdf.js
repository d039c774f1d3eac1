export const pdf = { icon: 'file-pdf-box', addOptions: [] }
