export * from './session.actions'
export * from './session.api'
export * from './session.listeners'
export * from './session.slice'
