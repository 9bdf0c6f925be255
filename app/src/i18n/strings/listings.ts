export const listings = { ar: {}, en: {} }
