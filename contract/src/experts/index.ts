export * from './moderation.ts'
export * from './verification.ts'
