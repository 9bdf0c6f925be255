export * from './cinemas.ts'
export * from './feed-source.ts'
export * from './whats-new.ts'
