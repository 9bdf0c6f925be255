export * from './bidi'
export * from './formatter'
export * from './i18n'
export * from './useFormatter'
