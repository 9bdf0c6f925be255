export * from './CinemasScreen'
export * from './WhatsNewScreen'
