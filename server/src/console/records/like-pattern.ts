/** Returns the LIKE pattern that matches any value containing the literal `text`. */
export const createContainsPattern = (text: string): string => `%${text.replace(/[\\%_]/g, '\\$&')}%`
