export * from './critics.api'
export * from './follows.slice'
