export const notifications = { ar: {}, en: {} }
