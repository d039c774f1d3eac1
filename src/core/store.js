import { applyMiddleware, legacy_createStore as createReduxStore } from 'redux'
import createSagaMiddleware from 'redux-saga'

import { createDatabase } from './db/connection'
import { rootReducer } from './reducers'
import { rootSaga } from './sagas'
import { startupActions } from './startup'
import { commandMiddleware } from './utils'

// `services` are the platform's adapters, the clock and the ids. Sagas reach them through their context.
export function createStore (services, db = createDatabase(services)) {
  const sagas = createSagaMiddleware({ context: { ...services, db } })
  const store = createReduxStore(rootReducer, applyMiddleware(commandMiddleware, sagas))
  const task = sagas.run(rootSaga)

  async function close () {
    await store.dispatch(startupActions.shutDown())
    task.cancel()
  }

  return { ...store, close }
}
