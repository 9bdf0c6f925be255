export * from './CountrySettingsScreen'
export * from './ServiceSettingsScreen'
export * from './SettingsScreen'
