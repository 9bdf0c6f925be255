export * from './AccountSection'
export * from './CountryList'
