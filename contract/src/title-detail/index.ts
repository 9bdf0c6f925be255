export * from './title-detail.ts'
