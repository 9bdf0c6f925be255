import { z } from 'zod'

const MAX_URL_LENGTH = 2000
const WEB_URL_PATTERN = /^https?:\/\/[^\s\p{Cc}/?#\\]+[^\s\p{Cc}]*$/iu
const DEEP_LINK_PATTERN = /^([a-z][a-z0-9+.-]*):\/\/[^\s\p{Cc}]*$/iu

/** Schemes that execute code, read local data, install software or start a call or message. */
const BLOCKED_SCHEMES = new Set([
	'about',
	'android-app',
	'blob',
	'content',
	'data',
	'facetime',
	'file',
	'filesystem',
	'intent',
	'itms-services',
	'jar',
	'javascript',
	'mailto',
	'sms',
	'tel',
	'telprompt',
	'vbscript',
	'view-source'
])

export const isWebUrl = (url: string): boolean => url.length <= MAX_URL_LENGTH && WEB_URL_PATTERN.test(url)

export const isSafeDeepLink = (url: string): boolean => {
	const scheme = url.length <= MAX_URL_LENGTH ? DEEP_LINK_PATTERN.exec(url)?.[1] : undefined
	return scheme !== undefined && !BLOCKED_SCHEMES.has(scheme.toLowerCase())
}

export const webUrlSchema = z.string().refine(isWebUrl, {
	params: { ar: 'يجب أن يبدأ الرابط بـ https أو http', en: 'must be an https:// or http:// address' }
})

export const deepLinkSchema = z.string().refine(isSafeDeepLink, {
	params: { ar: 'يجب أن يكون رابط تطبيق أو موقع', en: 'must be an app link such as nflx://title/1, or a web address' }
})
