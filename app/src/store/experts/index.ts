export * from './experts.api'
