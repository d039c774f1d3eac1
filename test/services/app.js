// The real core, launched on Node's services. Outside Jest, load scripts/register first.
const { createDatabase } = require('../../src/core/db/connection')
const { draftActions } = require('../../src/core/drafts')
const { folderActions } = require('../../src/core/folders')
const { swatches } = require('../../src/core/rules/folders')
const { startupActions } = require('../../src/core/startup')
const { createStore } = require('../../src/core/store')
const { createServices } = require('.')

// `extend(services)` returns services to add or replace.
async function launchApp (directory, extend = () => ({})) {
  const defaults = createServices(directory)
  const services = { ...defaults, ...extend(defaults) }
  const db = createDatabase(services)
  const store = createStore(services, db)
  const launch = await store.dispatch(startupActions.launch())

  // Dispatches a command and gives its value, or throws its error.
  async function run (action) {
    const { ok, value, error } = await store.dispatch(action)
    if (!ok) throw Object.assign(new Error(error.message), error)
    return value
  }

  const select = (selector, ...args) => selector(store.getState(), ...args)

  // Resolves with the selector's first truthy result.
  const until = selector => new Promise(resolve => {
    const check = () => {
      if (!select(selector)) return
      unsubscribe()
      resolve(select(selector))
    }
    const unsubscribe = store.subscribe(check)
    check()
  })

  async function saveAndClose (id, patch) {
    store.dispatch(draftActions.changed({ id, patch, isUrgent: true }))
    await run(draftActions.save(id))
    await run(draftActions.close(id))
    return id
  }

  return {
    ...store,
    directory,
    services,
    db,
    launch,
    run,
    select,
    until,
    sql: (statement, params) => db.read(tx => tx.all(statement, params)),
    addFolder: (name, color = swatches[0].color) => run(folderActions.save({ name, color })),
    addItem: async ({ folderId, type = 'note', ...patch }) => saveAndClose(await run(draftActions.begin({ folderId, type })), patch),
    async editItem (id, patch) {
      await run(draftActions.open(id))
      await saveAndClose(id, patch)
    }
  }
}

module.exports = { launchApp }
