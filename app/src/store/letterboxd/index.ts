export * from './letterboxd.actions'
export * from './letterboxd.api'
