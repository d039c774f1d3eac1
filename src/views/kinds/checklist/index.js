export const checklist = { icon: 'checkbox-marked-outline', addOptions: [] }
