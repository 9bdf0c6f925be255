export * from './bracket.ts'
export * from './journey.ts'
