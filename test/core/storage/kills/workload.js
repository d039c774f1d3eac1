// Uses the real core until it is killed. Prints each step before it begins, and "done" once the app has acknowledged it.
require('../../../../scripts/register')
const fs = require('fs')
const { runSaga } = require('redux-saga')

const { addFileItem } = require('../../../../src/core/capture')
const { folderActions } = require('../../../../src/core/folders')
const { itemActions } = require('../../../../src/core/items')
const { noticeActions } = require('../../../../src/core/notices')
const { startupActions } = require('../../../../src/core/startup')
const { storageActions } = require('../../../../src/core/storage')
const { getRevision } = require('../../../../src/core/utils')
const { launchApp } = require('../../../services/app')
const { answerAlways } = require('../inspect')
const { afterStep, chooseStep, FILE_TYPES, textOf } = require('./model')

const say = message => fs.writeSync(1, `${JSON.stringify(message)}\n`)

function createPerformers (app) {
  const { dispatch, getState, services, db } = app
  const folderId = async name => (await app.sql('SELECT id FROM folder WHERE name = ?', [name]))[0]?.id
  const itemId = async title => (await app.sql('SELECT id FROM item WHERE title = ?', [title]))[0].id

  return {
    saveFolder: async ({ folder, color }) => app.run(folderActions.save({ id: await folderId(folder), name: folder, color })),
    deleteFolder: async ({ folder }) => app.run(folderActions.remove(await folderId(folder))),

    async add ({ folder, type, title, body, tags, checklist, file }) {
      const fields = { folderId: await folderId(folder), type, title, body: textOf(body), tags, checklist }
      if (!file) return app.addItem({ ...fields, url: type === 'link' ? 'https://example.org/' : null })
      const path = `scratch/${title}.${FILE_TYPES[type]}`
      const writer = await services.files.openWriter(path)
      await writer.append(Buffer.from(textOf(file)))
      await writer.close()
      await runSaga({ dispatch, getState, context: { ...services, db } }, addFileItem, path, { ...fields, durationMs: 1000, pageCount: 1 }).toPromise()
    },

    edit: async ({ title, body, tags, checklist }) => app.editItem(await itemId(title), { body: textOf(body), tags, checklist }),
    pin: async ({ title, pinned }) => app.run(itemActions.pin({ id: await itemId(title), pinned })),
    move: async ({ title, folder }) => app.run(itemActions.move({ id: await itemId(title), folder: { id: await folderId(folder), name: folder } })),
    delete: async ({ title }) => app.run(itemActions.remove(await itemId(title))),

    undo () {
      const revision = app.select(getRevision)
      dispatch(noticeActions.closed({ wasPressed: true }))
      return app.until(state => getRevision(state) > revision)
    },

    cleanUp: () => app.run(storageActions.cleanUp()),
    erase: () => app.run(startupActions.eraseEverything())
  }
}

async function work ({ directory, model }) {
  say({ kind: 'launch' })
  const app = await launchApp(directory)
  if (!app.launch.ok) throw new Error(app.launch.error.message)
  answerAlways(app, 'confirm')
  const performers = createPerformers(app)
  let lastDeleted = null
  while (true) {
    say('done')
    const step = chooseStep(model, lastDeleted)
    say(step)
    await performers[step.kind](step)
    lastDeleted = step.kind === 'delete' && { title: step.title, item: model.items[step.title] }
    model = afterStep(model, step)
  }
}

process.once('message', work)
process.once('disconnect', () => process.exit(1))
