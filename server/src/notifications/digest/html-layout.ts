import type { Language, LocalizedText } from '@sahra/contract'
import { escape } from 'es-toolkit/string'

const APP_NAME: LocalizedText = { ar: 'سهرة', en: 'Sahra' }

export const MUTED_TEXT_STYLE = 'color:#4F5D67;font-size:14px'
export const LINK_STYLE = 'color:#005DB4'

/**
 * Renders the frame of the digest e-mail and its pages. `contentHtml` must already be escaped. Styles are inline and
 * `dir` is repeated on the container, because mail clients drop the style, html and body elements.
 */
export const renderDocument = (language: Language, heading: string, contentHtml: string): string => {
	const [direction, textAlign] = language === 'ar' ? ['rtl', 'right'] : ['ltr', 'left']
	return `<!doctype html>
<html lang="${language}" dir="${direction}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(heading)}</title>
</head>
<body style="margin:0;padding:16px;background:#F0F5F9">
<div dir="${direction}" style="max-width:520px;margin:0 auto;overflow:hidden;border-radius:16px;background:#FFFFFF;
color:#1E2022;text-align:${textAlign};font:16px/1.6 'IBM Plex Sans Arabic',Tahoma,Arial,sans-serif">
<div style="padding:24px;background:#0D1B3E;color:#FFFFFF">
<div style="color:#FFB547;font-weight:bold">${APP_NAME[language]}</div>
<h1 style="margin:0;font-size:22px">${escape(heading)}</h1>
</div>
<div style="padding:8px 24px 24px">${contentHtml}</div>
</div>
</body>
</html>`
}
