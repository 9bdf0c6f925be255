export * from './reason.ts'
export * from './slate.ts'
