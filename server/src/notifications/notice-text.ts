import {
	getServiceLabel,
	getTitleName,
	type Language,
	type LocalizedText,
	type Notice,
	selectText,
	type TitleSummary
} from '@sahra/contract'
import type { NoticeEntity } from './notice.entity.ts'

type NoticeText = Pick<Notice, 'heading' | 'body'>

const MAX_LISTED_NAMES = 3
const LIST_SEPARATOR: LocalizedText = { ar: '، ', en: ', ' }
const LIST_ELLIPSIS: LocalizedText = { ar: ' وغيرها', en: ' and more' }
const DIRECTION_MARK: LocalizedText = { ar: '\u200F', en: '\u200E' }
const FIRST_STRONG_ISOLATE = '\u2068'
const POP_DIRECTIONAL_ISOLATE = '\u2069'

export const DIGEST_HEADING: LocalizedText = { ar: 'اختياراتك لهذا الأسبوع', en: 'Your picks for the week' }
const STREAMING_BUNDLE_HEADING: LocalizedText = {
	ar: 'جديد من قائمتك على المنصّات',
	en: 'Now streaming from your watchlist'
}
const CINEMA_BUNDLE_HEADING: LocalizedText = {
	ar: 'من قائمتك في السينما الآن',
	en: 'Now in cinemas from your watchlist'
}
const CINEMA_BODY: LocalizedText = {
	ar: 'من قائمتك، ويُعرض الآن في السينما.',
	en: 'From your watchlist, now in cinemas.'
}
const ANY_SERVICE: LocalizedText = { ar: 'المنصّات', en: 'streaming' }

const createLocalizedText = (getText: (language: Language) => string): LocalizedText => ({
	ar: getText('ar'),
	en: getText('en')
})

/** Lists the first few `names`. Each is isolated, so that a name in the other script does not reorder the list. */
export const formatNameList = (names: string[], language: Language): string => {
	const listedNames = names
		.slice(0, MAX_LISTED_NAMES)
		.map(name => FIRST_STRONG_ISOLATE + name + POP_DIRECTIONAL_ISOLATE)
	const ellipsis = names.length > MAX_LISTED_NAMES ? LIST_ELLIPSIS[language] : ''
	return DIRECTION_MARK[language] + listedNames.join(LIST_SEPARATOR[language]) + ellipsis
}

const composeStreamingBody = (title: TitleSummary, serviceIds: string[]): LocalizedText => {
	const services = title.services.filter(service => serviceIds.includes(service.serviceId))
	const labels = createLocalizedText(
		language =>
			services.map(service => getServiceLabel(service, language)).join(LIST_SEPARATOR[language]) ||
			ANY_SERVICE[language]
	)
	return { ar: `من قائمتك، ومتاح الآن على ${labels.ar}.`, en: `From your watchlist, now on ${labels.en}.` }
}

/** `titles` must not be empty. */
export const composeNoticeText = (
	{ kind, serviceIds, themedNight }: NoticeEntity,
	titles: TitleSummary[]
): NoticeText => {
	const titleList = createLocalizedText(language =>
		formatNameList(
			titles.map(title => getTitleName(title, language)),
			language
		)
	)
	if (themedNight) {
		const { nameAr, nameEn, messageAr, messageEn } = themedNight
		return {
			heading: createLocalizedText(language => selectText({ ar: nameAr, en: nameEn }, language)),
			body: createLocalizedText(
				language => selectText({ ar: messageAr, en: messageEn }, language) || titleList[language]
			)
		}
	}
	if (kind === 'digest') return { heading: DIGEST_HEADING, body: titleList }
	if (titles.length > 1) {
		return { heading: kind === 'cinema' ? CINEMA_BUNDLE_HEADING : STREAMING_BUNDLE_HEADING, body: titleList }
	}
	return {
		heading: createLocalizedText(language => getTitleName(titles[0], language)),
		body: kind === 'cinema' ? CINEMA_BODY : composeStreamingBody(titles[0], serviceIds)
	}
}
