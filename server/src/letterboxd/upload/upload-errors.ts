import { MAX_LETTERBOXD_UPLOAD_MEGABYTES } from '@sahra/contract'
import type { ErrorDefinition } from '../../http/api-error.ts'

export const MAX_UNPACKED_MEGABYTES = 48
export const MAX_ROW_COUNT = 400_000
export const MAX_FILE_ROW_COUNT = 150_000
export const MAX_ARCHIVE_ENTRY_COUNT = 10_000

export const UPLOAD_TOO_LARGE: ErrorDefinition = {
	status: 413,
	code: 'upload_too_large',
	message: {
		ar: `حجم الملفات أكبر من ${MAX_LETTERBOXD_UPLOAD_MEGABYTES} ميغابايت. اختر ملف ZIP الذي نزّلته من ليتربوكسد.`,
		en: `The files are larger than ${MAX_LETTERBOXD_UPLOAD_MEGABYTES} MB. Choose the ZIP that you downloaded from Letterboxd.`
	}
}

export const UNPACKED_TOO_LARGE: ErrorDefinition = {
	status: 413,
	code: 'unpacked_too_large',
	message: {
		ar: `حجم الملفات بعد فكّ الضغط أكبر من ${MAX_UNPACKED_MEGABYTES} ميغابايت.`,
		en: `The files are larger than ${MAX_UNPACKED_MEGABYTES} MB when unpacked.`
	}
}

export const TOO_MANY_ROWS: ErrorDefinition = {
	status: 413,
	code: 'too_many_rows',
	message: {
		ar: `الحدّ ${MAX_FILE_ROW_COUNT} صف للملف و${MAX_ROW_COUNT} صف للملفات كلها. استوردها على دفعات.`,
		en: `The limit is ${MAX_FILE_ROW_COUNT} rows per file and ${MAX_ROW_COUNT} in all. Import the files in parts.`
	}
}

export const TOO_MANY_ARCHIVE_ENTRIES: ErrorDefinition = {
	status: 413,
	code: 'too_many_files',
	message: {
		ar: `في ملف ZIP أكثر من ${MAX_ARCHIVE_ENTRY_COUNT} ملف.`,
		en: `The ZIP holds more than ${MAX_ARCHIVE_ENTRY_COUNT} files.`
	}
}

export const UNREADABLE_ARCHIVE: ErrorDefinition = {
	status: 422,
	code: 'unreadable_archive',
	message: {
		ar: 'تعذّر فتح ملف ZIP، فهو تالف أو محمي بكلمة مرور. نزّله من ليتربوكسد مرة أخرى.',
		en: 'The ZIP is damaged or protected by a password. Download it from Letterboxd again.'
	}
}

export const NO_EXPORT_FILES: ErrorDefinition = {
	status: 422,
	code: 'no_export_files',
	message: {
		ar: 'لم نجد ملفات ليتربوكسد. اختر ملف ZIP الذي نزّلته، أو ملفاته بأسمائها الأصلية مثل watched.csv.',
		en: 'We found no Letterboxd files. Choose the ZIP that you downloaded, or its files under their own names, such as watched.csv.'
	}
}
