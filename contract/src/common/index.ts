export * from './errors.ts'
export * from './links.ts'
export * from './pagination.ts'
export * from './primitives.ts'
