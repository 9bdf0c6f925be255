export const letterboxd = { ar: {}, en: {} }
