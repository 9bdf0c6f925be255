export * from './notifications.actions'
export * from './notifications.api'
export * from './notifications.listeners'
export * from './notifications.slice'
