export * from './listings.api'
