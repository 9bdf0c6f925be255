export * from './themed-night.ts'
