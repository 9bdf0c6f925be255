export const taste = { ar: {}, en: {} }
