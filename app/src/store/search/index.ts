export * from './search.api'
export * from './search.listeners'
export * from './search.slice'
