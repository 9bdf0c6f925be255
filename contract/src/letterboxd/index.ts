export * from './letterboxd.ts'
