export * from './availability.ts'
export * from './critic.ts'
export * from './review.ts'
export * from './title.ts'
