import type { ErrorEvent } from '@sentry/react-native'
import { cloneDeepWith, pick } from 'es-toolkit/object'

const REDACTED = '[redacted]'

const SENSITIVE_KEY_PATTERN = /token|authorization|cookie|nonce|e-?mail|phone|query/i
const QUERY_STRING_PATTERN = /\?[^\s"'?=]+=[^\s"']*/g
const EMAIL_PATTERN = /[^\s@"<>(),;:]{1,64}(@|%40)[\w.-]+\.[a-z]{2,}/gi
/** A JWT, or a random string such as a session token, a purchase token or a UUID. */
const TOKEN_PATTERN = /eyJ[\w.-]+|[\w-]{32,}/g
/** Seven or more Western, Arabic-Indic or Persian digits, with the usual separators. */
const PHONE_PATTERN = /\+?[\d٠-٩۰-۹]([ ().-]{0,2}[\d٠-٩۰-۹]){6,}/g

const FREE_TEXT_FIELDS = ['message', 'logentry', 'transaction', 'breadcrumbs', 'request', 'extra', 'tags'] as const
/** The SDK fills these contexts with ids and versions, which resemble tokens and phone numbers. */
const SDK_CONTEXTS = ['app', 'device', 'os', 'trace']

const scrubText = (text: string): string =>
	text
		.replace(QUERY_STRING_PATTERN, '')
		.replace(EMAIL_PATTERN, REDACTED)
		.replace(TOKEN_PATTERN, REDACTED)
		.replace(PHONE_PATTERN, REDACTED)

/** Returns a deep copy of `root` without e-mail addresses, phone numbers, tokens and query strings. */
export const scrubValue = <Value>(root: Value): Value =>
	cloneDeepWith(root, (value: unknown, key) => {
		if (typeof key === 'string' && SENSITIVE_KEY_PATTERN.test(key)) return REDACTED
		// A console breadcrumb holds its arguments as they were passed, and an Error's message is not enumerable.
		if (typeof value === 'string' || value instanceof Error) return scrubText(String(value))
		return undefined
	})

/** Keeps the user id, the stack traces and the ids that Sentry needs to symbolicate them. */
export const scrubEvent = (event: ErrorEvent): ErrorEvent => ({
	...event,
	...scrubValue(pick(event, FREE_TEXT_FIELDS)),
	user: event.user && { id: event.user.id },
	contexts: event.contexts && { ...scrubValue(event.contexts), ...pick(event.contexts, SDK_CONTEXTS) },
	exception: event.exception && {
		values: event.exception.values?.map(exception => ({ ...exception, value: scrubValue(exception.value) }))
	}
})
