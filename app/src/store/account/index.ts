export * from './account.actions'
export * from './account.api'
