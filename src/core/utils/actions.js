const settlers = new WeakMap()

function actionCreator (type, extra) {
  const create = payload => ({ type, payload, ...extra })
  // Lets the creator itself serve as a saga pattern and as a reducer key.
  create.toString = () => type
  return create
}

// Says that something happened.
export const event = type => actionCreator(type)

// Asks for work. Dispatching it gives a promise of { ok, value } or { ok, error }, which never rejects.
export const command = type => actionCreator(type, { isCommand: true })

export const commandMiddleware = () => next => action => {
  if (!action.isCommand) return next(action)
  const outcome = new Promise(resolve => settlers.set(action, resolve))
  next(action)
  return outcome
}

export const settle = (action, outcome) => settlers.get(action)?.(outcome)

export const createReducer = (initial, handlers) => (state = initial, { type, payload }) =>
  handlers[type] ? handlers[type](state, payload) : state
