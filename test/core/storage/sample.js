import { addFileItem } from '@core/capture'

import { runSaga, writeFile } from '../support'

// Enough different words to need new pages, in the table and in the index.
export const longText = (stem, count = 3000) => Array.from({ length: count }, (_, index) => `${stem}${index}`).join(' ')

export const entries = (...texts) => texts.map(text => ({ id: `entry-${text}`, text, done: false, depth: 0 }))

export async function addFile (app, extension, content, fields) {
  return runSaga(app, addFileItem, await writeFile(app.services.files, `scratch/new.${extension}`, content), fields)
}

// Two folders and one item of each type. Gives their ids.
export async function addSample (app) {
  const folderId = await app.addFolder('Biology')
  const add = fields => app.addItem({ folderId, ...fields })
  return {
    folderId,
    otherFolderId: await app.addFolder('Week 2'),
    note: await add({ title: 'Cells', body: 'mitochondria', tags: ['exam'], pinned: true }),
    link: await add({ type: 'link', title: 'Atlas', url: 'https://example.org/atlas', body: 'chapter 3' }),
    checklist: await add({ type: 'checklist', title: 'Kit', checklist: entries('slides', 'stain'), tags: ['exam', 'lab'] }),
    photo: await addFile(app, 'jpg', 'photo bytes', { folderId, type: 'photo', title: 'Leaf' }),
    voice: await addFile(app, 'm4a', 'voice bytes', { folderId, type: 'voice', title: 'Lecture', durationMs: 10000 }),
    pdf: await addFile(app, 'pdf', 'pdf bytes', { folderId, type: 'pdf', title: 'Paper', pageCount: 3 })
  }
}

export const titlesIn = async app => (await app.sql('SELECT title FROM item ORDER BY title')).map(row => row.title)

export const SAMPLE_TITLES = ['Atlas', 'Cells', 'Kit', 'Leaf', 'Lecture', 'Paper']
