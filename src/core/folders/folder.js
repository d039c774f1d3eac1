import { Record } from 'immutable'

const Folder = Record({ id: null, name: '', color: null, itemCount: 0 })

export const createFolder = row => Folder(row)
