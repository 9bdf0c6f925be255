export * from './navigation.types'
