export * from './subscription.actions'
export * from './subscription.api'
export * from './subscription.listeners'
