import type { Language, LocalizedText, Notice, PushMessage } from '@sahra/contract'
import { formatNameList } from './notice-text.ts'

const MAX_SEPARATE_MESSAGES = 3
const SUMMARY_HEADING: LocalizedText = { ar: 'لديك جديد في سهرة', en: 'New for you on Sahra' }

const createMessage = (notice: Notice, language: Language): PushMessage => ({
	noticeId: notice.id,
	path: notice.titleId === null ? `notices/${notice.id}` : `title/${notice.titleId}`,
	kind: notice.kind,
	language,
	heading: notice.heading[language],
	body: notice.body[language]
})

/** Returns one message per notice, oldest first, or a single summary of many. `notices` is ordered newest first. */
export const createPushMessages = (notices: Notice[], language: Language): PushMessage[] => {
	const messages = notices.map(notice => createMessage(notice, language))
	if (messages.length <= MAX_SEPARATE_MESSAGES) return messages.reverse()
	const headings = messages.map(message => message.heading)
	return [
		{ ...messages[0], path: 'notices', heading: SUMMARY_HEADING[language], body: formatNameList(headings, language) }
	]
}
