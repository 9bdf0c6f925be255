export * from './ui.slice'
