export * from './LetterboxdImportScreen'
export * from './LetterboxdMatchScreen'
