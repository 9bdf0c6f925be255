export * from './catalogue.api'
