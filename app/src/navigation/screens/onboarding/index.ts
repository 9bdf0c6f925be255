export * from './CountryScreen'
export * from './CriticPickerScreen'
export * from './WelcomeScreen'
