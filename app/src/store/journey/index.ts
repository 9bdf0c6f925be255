export * from './journey.api'
export * from './journey.listeners'
export * from './journey.slice'
