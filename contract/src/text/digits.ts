/** Replaces Arabic-Indic (U+0660-0669) and Persian (U+06F0-06F9) digits with Western digits. */
export const normalizeDigits = (text: string): string =>
	text.replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16))
