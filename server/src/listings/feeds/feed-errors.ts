import { type Country, COUNTRY_LABELS, FEED_SHRUNK, type ImportReport } from '@sahra/contract'
import { TableError } from '../../tables/index.ts'

export const createUnreachableError = (causeCode: string): TableError =>
	new TableError('feed_unreachable', {
		ar: `تعذّر الاتصال بعنوان المصدر (${causeCode}).`,
		en: `The feed's address could not be reached (${causeCode}).`
	})

export const createTimeoutError = (timeoutSeconds: number): TableError =>
	new TableError('feed_timeout', {
		ar: `لم يكتمل التنزيل خلال ${timeoutSeconds} ثانية.`,
		en: `The download did not finish within ${timeoutSeconds} seconds.`
	})

export const createHttpStatusError = (status: number): TableError =>
	new TableError('feed_http_status', {
		ar: `ردّ خادم المصدر بالرمز HTTP ${status}.`,
		en: `The feed's server answered HTTP ${status}.`
	})

export const createRedirectError = (): TableError =>
	new TableError('feed_redirect', {
		ar: 'العنوان يعيد التوجيه مرات كثيرة، أو إلى خادم آخر دون https. أدخل العنوان النهائي.',
		en: 'The address redirects too often, or to another server without https. Enter the final address.'
	})

export const createCutOffError = (): TableError =>
	new TableError('feed_cut_off', { ar: 'انقطع الملف قبل نهايته.', en: 'The feed was cut off before its end.' })

export const createEmptyFeedError = (country: Country): TableError =>
	new TableError('empty_file', {
		ar: `ليس في الملف صفوف تخصّ ${COUNTRY_LABELS[country].ar}.`,
		en: `The feed has no rows for ${COUNTRY_LABELS[country].en}.`
	})

export const createBadRowsError = ({ badCount, badRows }: ImportReport, rowCount: number): TableError => {
	const [{ line, column, message }] = badRows
	const location = column ? `${line} (${column})` : line
	return new TableError('feed_bad_rows', {
		ar: `الصفوف غير الصالحة ${badCount} من ${rowCount}. أولها في السطر ${location}: ${message.ar}`,
		en: `${badCount} of ${rowCount} rows are bad. The first is on line ${location}: ${message.en}`
	})
}

export const createShrunkError = (rowCount: number, previousCount: number): TableError =>
	new TableError(FEED_SHRUNK, {
		ar: `انخفض عدد الصفوف الصالحة من ${previousCount} إلى ${rowCount}، فقد يكون الملف ناقصًا.`,
		en: `The number of valid rows fell from ${previousCount} to ${rowCount}, so the feed may be incomplete.`
	})
