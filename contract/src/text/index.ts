export * from './digits.ts'
export * from './fold.ts'
