export * from './letterboxd.actions'
export * from './letterboxd.api'
export * from './letterboxd.listeners'
