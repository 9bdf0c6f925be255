import type { LocalizedText } from '@sahra/contract'
import { ApiError } from '../http/api-error.ts'

const MAX_QUOTED_LENGTH = 60

/** The file as a whole cannot be read. A route that does not catch it responds 422. */
export class TableError extends ApiError {
	constructor(code: string, message: LocalizedText) {
		super({ status: 422, code, message })
	}
}

/** One cell's `value` is invalid. `reason` completes a sentence that starts with the quoted value. */
export class CellError extends Error {
	readonly localizedMessage: LocalizedText

	constructor(value: string, reason: LocalizedText) {
		const excerpt = value.length > MAX_QUOTED_LENGTH ? `${value.slice(0, MAX_QUOTED_LENGTH).toWellFormed()}…` : value
		super(`"${excerpt}" ${reason.en}`)
		this.localizedMessage = { ar: `القيمة «${excerpt}» ${reason.ar}`, en: this.message }
	}
}

export const createTooLargeError = (maxBytes: number): TableError => {
	const megabytes = maxBytes / 1024 / 1024
	return new TableError('file_too_large', {
		ar: `بيانات الملف أكبر من ${megabytes} ميغابايت. قسّمه إلى ملفات أصغر.`,
		en: `The file holds more than ${megabytes} MB of data. Split it into smaller files.`
	})
}

export const createEmptyFileError = (): TableError =>
	new TableError('empty_file', { ar: 'الملف فارغ.', en: 'The file is empty.' })
