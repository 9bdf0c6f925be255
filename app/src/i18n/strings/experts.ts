export const experts = { ar: {}, en: {} }
