export * from './cache.listeners'
export * from './cache.slice'
