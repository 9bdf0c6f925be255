import { normalizeDigits } from '../text/index.ts'

/** `t=90`, `t=90s`, `t=1h2m3s` or `start=90`, in the query or the fragment. */
const START_PARAMETER_PATTERN = /([?&#])(?:t|start)=(?:(\d+)h)?(?:(\d+)m)?(?:(\d+)s?)?(&|(?=#)|$)/
const CLOCK_TIME_PATTERN = /^\d{1,5}(:[0-5]\d){0,2}$/
const VIMEO_PATTERN = /^https?:\/\/([^/]+\.)?vimeo\.com\//i
const START_NAMED_PATTERN = /^https?:\/\/([^/]+\.)?(dailymotion\.com\/|youtube(-nocookie)?\.com\/embed\/)/i

const sumSexagesimal = (parts: (string | undefined)[]): number =>
	parts.reduce((total, part) => total * 60 + Number(part ?? 0), 0)

/** Returns the second at which `videoUrl` starts playing, or null when it has no start parameter. */
export const getVideoStart = (videoUrl: string): number | null => {
	const match = START_PARAMETER_PATTERN.exec(videoUrl)
	return match ? sumSexagesimal(match.slice(2, 5)) : null
}

/** Returns `videoUrl` with its start parameter set to `seconds`, or removed when `seconds` is null. */
export const setVideoStart = (videoUrl: string, seconds: number | null): string => {
	const baseUrl = videoUrl
		.trim()
		.replace(START_PARAMETER_PATTERN, (parameter, separator: string) => (parameter.endsWith('&') ? separator : ''))
	if (seconds === null) return baseUrl
	const [address, ...fragments] = baseUrl.split('#')
	if (VIMEO_PATTERN.test(address)) return `${address}#t=${seconds}s`
	const name = START_NAMED_PATTERN.test(address) ? 'start' : 't'
	return [`${address}${address.includes('?') ? '&' : '?'}${name}=${seconds}`, ...fragments].join('#')
}

/** Parses `s`, `m:ss` or `h:mm:ss` to seconds. Returns null for any other text. */
export const parseVideoTime = (text: string): number | null => {
	const time = normalizeDigits(text).trim()
	return CLOCK_TIME_PATTERN.test(time) ? sumSexagesimal(time.split(':')) : null
}

/** Formats `seconds` as `m:ss`, or as `h:mm:ss` from one hour. */
export const formatVideoTime = (seconds: number): string => {
	const hours = Math.floor(seconds / 3600)
	const parts = [...(hours > 0 ? [hours] : []), Math.floor(seconds / 60) % 60, seconds % 60]
	return parts.map((part, index) => String(part).padStart(index === 0 ? 1 : 2, '0')).join(':')
}
