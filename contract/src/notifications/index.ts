export * from './notice.ts'
export * from './notification-prefs.ts'
export * from './push.ts'
export * from './themed-night.ts'
