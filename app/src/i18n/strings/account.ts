export const account = { ar: {}, en: {} }
