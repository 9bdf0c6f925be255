export const search = { ar: {}, en: {} }
