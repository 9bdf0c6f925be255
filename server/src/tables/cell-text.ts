import { type LocalizedText, normalizeDigits } from '@sahra/contract'

/** Zero-width spaces and the bidi controls that Excel and browsers put around copied text. */
const INVISIBLE_PATTERN = /[\u200b\ufeff\p{Bidi_Control}]/gu
const WHITESPACE_PATTERN = /[\s\p{Cc}]+/gu
/** Arabic UTF-8 that was decoded as Windows-1252 ("Ø§Ù„") or Windows-1256 ("ط§ظ„"), or a replacement character. */
const MOJIBAKE_PATTERN = /(?:[ØÙطظ][\u0081\u00a1-\u00bf€‚ƒ„…†‡ˆ‰Šٹھ]){2}|\ufffd/

const QUESTION_MARKS_MESSAGE: LocalizedText = {
	ar: 'تحوّل النص العربي إلى «????» عند حفظ الملف. ارجع إلى الملف الأصلي واحفظه بصيغة XLSX أو CSV UTF-8.',
	en: 'Arabic text became "????" when the file was saved. Save the original again as XLSX or CSV UTF-8.'
}

const MOJIBAKE_MESSAGE: LocalizedText = {
	ar: 'النص مشوّه لأن الملف فُتح بترميز خاطئ ثم حُفظ. افتح الملف الأصلي بترميز UTF-8.',
	en: 'The text is garbled: the file was opened in the wrong encoding and then saved. Open the original as UTF-8.'
}

export const cleanText = (text: string): string =>
	text && text.toWellFormed().replace(INVISIBLE_PATTERN, '').replace(WHITESPACE_PATTERN, ' ').trim().normalize()

/** Converts Arabic-Indic, Persian and full-width digits to ASCII. */
export const normalizeNumerals = (text: string): string => normalizeDigits(text).normalize('NFKC')

/** Excel's plain "CSV" format writes "?" for each character outside the system code page. */
const hasReplacedLetters = (text: string): boolean =>
	text.includes('??') &&
	text.split('|').some(item => item.includes('?? ??') || (item.includes('??') && !/\p{L}/u.test(item)))

/** Explains how an earlier save corrupted `text`, or returns null when it is intact. */
export const findCorruption = (text: string): LocalizedText | null => {
	if (hasReplacedLetters(text)) return QUESTION_MARKS_MESSAGE
	return MOJIBAKE_PATTERN.test(text) ? MOJIBAKE_MESSAGE : null
}
