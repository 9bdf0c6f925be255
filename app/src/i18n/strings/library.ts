export const library = { ar: {}, en: {} }
