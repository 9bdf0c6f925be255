import type { Language } from '@sahra/contract'
import { renderDocument } from './html-layout.ts'

const STRINGS = {
	ar: {
		confirmHeading: 'إيقاف ملخّص الأسبوع؟',
		confirmMessage: 'لن يصلك الملخّص بالبريد ولا بالإشعار. تبقى تنبيهاتك الأخرى واشتراكك كما هي.',
		confirmButton: 'أوقف الملخّص',
		doneHeading: 'أوقفنا الملخّص',
		doneMessage: 'يمكنك إعادته متى شئت من إعدادات الإشعارات في التطبيق.',
		openHeading: 'تابع في التطبيق',
		openMessage: 'افتح هذه الصفحة على هاتفك لترى آراء النقّاد وأين تشاهد.',
		openButton: 'افتح في سهرة'
	},
	en: {
		confirmHeading: 'Stop the weekly digest?',
		confirmMessage:
			'It will stop by e-mail and by notification. Your other alerts and your subscription stay as they are.',
		confirmButton: 'Stop the digest',
		doneHeading: 'The digest is off',
		doneMessage: 'You can turn it back on in the app’s notification settings.',
		openHeading: 'Continue in the app',
		openMessage: 'Open this page on your phone to see what critics say and where to watch.',
		openButton: 'Open in Sahra'
	}
}

const BUTTON_STYLE = `display:inline-block;padding:12px 20px;border:0;border-radius:12px;background:#0069CC;
color:#FFFFFF;font:inherit;font-weight:bold;text-decoration:none;cursor:pointer`

export const renderUnsubscribePage = (language: Language): string => {
	const { confirmHeading, confirmMessage, confirmButton } = STRINGS[language]
	const button = `<button name="List-Unsubscribe" value="One-Click" style="${BUTTON_STYLE}">${confirmButton}</button>`
	return renderDocument(language, confirmHeading, `<p>${confirmMessage}</p><form method="post">${button}</form>`)
}

export const renderUnsubscribedPage = (language: Language): string =>
	renderDocument(language, STRINGS[language].doneHeading, `<p>${STRINGS[language].doneMessage}</p>`)

/** Mail clients remove links with a custom scheme, so the e-mail links to this page instead of to the app. */
export const renderTitleLinkPage = (language: Language, titleId: string): string => {
	const { openHeading, openMessage, openButton } = STRINGS[language]
	const link = `<a href="sahra://title/${titleId}" style="${BUTTON_STYLE}">${openButton}</a>`
	return renderDocument(language, openHeading, `<p>${openMessage}</p>${link}`)
}
