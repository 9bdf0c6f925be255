export * from './import-report.ts'
