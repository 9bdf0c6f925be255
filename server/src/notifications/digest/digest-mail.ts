import { GENRE_LABELS, getServiceLabel, getTitleName, type Language, type TitleSummary } from '@sahra/contract'
import { compact } from 'es-toolkit/array'
import { round } from 'es-toolkit/math'
import { escape } from 'es-toolkit/string'
import type { MailMessage } from '../../mail/mail-sender.ts'
import { DIGEST_HEADING } from '../notice-text.ts'
import { LINK_STYLE, MUTED_TEXT_STYLE, renderDocument } from './html-layout.ts'

const LISTED_GENRE_COUNT = 2

const STRINGS = {
	ar: {
		introduction: 'اخترناها لعطلتك من ذوقك ومن آراء النقّاد.',
		formatRating: (rating: number): string => `${rating} من 10`,
		footer: 'يصلك هذا الملخّص كل خميس مع اشتراكك في سهرة.',
		unsubscribe: 'إيقاف الملخّص'
	},
	en: {
		introduction: 'Chosen for your weekend from your taste and what critics say.',
		formatRating: (rating: number): string => `${rating} out of 10`,
		footer: 'This digest comes every Thursday with your Sahra subscription.',
		unsubscribe: 'Unsubscribe'
	}
}

interface DigestEntry {
	name: string
	details: string
	services: string
	url: string
}

const createEntry = (title: TitleSummary, language: Language, publicUrl: string): DigestEntry => {
	const genres = title.genres.slice(0, LISTED_GENRE_COUNT).map(genre => GENRE_LABELS[genre][language])
	const rating = title.appRating !== null && STRINGS[language].formatRating(round(title.appRating, 1))
	return {
		name: getTitleName(title, language),
		details: compact([title.year, ...genres, rating]).join(' · '),
		services: title.services.map(service => getServiceLabel(service, language)).join(' · '),
		url: `${publicUrl}/digest/titles/${title.id}?language=${language}`
	}
}

const renderEntry = ({ name, details, services, url }: DigestEntry): string => `
<div style="padding:14px 0;border-top:1px solid #D5DFE7">
<a href="${escape(url)}" style="${LINK_STYLE};font-size:18px;font-weight:bold;text-decoration:none"><bdi>${escape(name)}</bdi></a>
<div style="${MUTED_TEXT_STYLE}">${escape(details)}</div>
<div style="font-size:14px">${escape(services)}</div>
</div>`

export const composeDigestMail = (
	titles: TitleSummary[],
	language: Language,
	{ publicUrl, unsubscribeUrl }: { publicUrl: string; unsubscribeUrl: string }
): Omit<MailMessage, 'to'> => {
	const { introduction, footer, unsubscribe } = STRINGS[language]
	const entries = titles.map(title => createEntry(title, language, publicUrl))
	const entryTexts = entries.map(({ name, details, services, url }) =>
		compact([name, details, services, url]).join('\n')
	)
	const contentHtml = `<p>${introduction}</p>${entries.map(renderEntry).join('')}
<p style="${MUTED_TEXT_STYLE}">${footer} <a href="${escape(unsubscribeUrl)}" style="${LINK_STYLE}">${unsubscribe}</a></p>`

	return {
		subject: DIGEST_HEADING[language],
		text: [introduction, ...entryTexts, `${footer}\n${unsubscribe}: ${unsubscribeUrl}`].join('\n\n'),
		html: renderDocument(language, DIGEST_HEADING[language], contentHtml),
		// One-click unsubscription, as defined by RFC 8058.
		headers: { 'List-Unsubscribe': `<${unsubscribeUrl}>`, 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' }
	}
}
