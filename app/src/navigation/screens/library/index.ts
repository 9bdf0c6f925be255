export * from './LibraryScreen'
export * from './NotInterestedScreen'
export * from './QuickRateScreen'
export * from './TasteScreen'
