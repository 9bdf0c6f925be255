export * from './NoticeScreen'
export * from './NoticesScreen'
export * from './NotificationSettingsScreen'
