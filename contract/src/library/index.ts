export * from './entry.ts'
export * from './merge.ts'
export * from './taste.ts'
