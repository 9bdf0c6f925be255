import fc from 'fast-check'
import { expect, test } from 'vitest'
import { scrubEvent, scrubValue } from '../../app/src/services/native/crashScrubbing.ts'

fc.configureGlobal({ seed: 6 })

const USER_ID = '3f2b8c1e-7a4d-4e9b-8c55-012345678901'
const EMAIL = 'layla@example.com'

test.for([
	['an e-mail address', `No account for ${EMAIL}.`, 'No account for [redacted].'],
	['a percent-encoded address', 'mailto:layla%40example.com', 'mailto:[redacted]'],
	['an international number', 'Texted +962 79 012 3456', 'Texted [redacted]'],
	['a number in Arabic-Indic digits', 'الرقم ٠٧٩٠١٢٣٤٥٦', 'الرقم [redacted]'],
	['a JWT', 'Bad token eyJhbGciOiJub25lIn0.eyJzdWIiOiIxIn0.c2ln', 'Bad token [redacted]'],
	['a query string', 'GET https://api.example/search?q=layla&limit=20', 'GET https://api.example/search']
])('removes %s from text', ([, text, expected]) => {
	expect(scrubValue(text)).toBe(expected)
})

test('removes any session token from text', () => {
	fc.assert(
		fc.property(fc.uint8Array({ minLength: 32, maxLength: 32 }), bytes => {
			expect(scrubValue(`Bearer ${Buffer.from(bytes).toString('base64url')}`)).toBe('Bearer [redacted]')
		})
	)
})

test('removes any e-mail address from text', () => {
	fc.assert(fc.property(fc.emailAddress(), email => void expect(scrubValue(`to ${email} failed`)).not.toContain('@')))
})

test('removes the values of sensitive keys at any depth', () => {
	const breadcrumb = { data: { body: { refreshToken: 'short' }, status_code: 401 } }
	expect(scrubValue(breadcrumb)).toEqual({ data: { body: { refreshToken: '[redacted]' }, status_code: 401 } })
})

test('scrubs an Error among the arguments of a console breadcrumb', () => {
	const breadcrumb = { data: { arguments: [new Error(`Unknown ${EMAIL}`)] } }
	expect(scrubValue(breadcrumb).data.arguments).toEqual(['Error: Unknown [redacted]'])
})

test('scrubs every free-text field of an event', () => {
	const event = scrubEvent({
		message: EMAIL,
		exception: { values: [{ value: EMAIL }] },
		breadcrumbs: [{ message: EMAIL, data: { text: EMAIL } }],
		request: { data: EMAIL },
		extra: { nested: [EMAIL] },
		tags: { account: EMAIL },
		contexts: { state: { account: EMAIL } }
	})
	expect(JSON.stringify(event)).not.toContain('layla')
})

test('keeps only the id of the user', () => {
	expect(scrubEvent({ user: { id: USER_ID, email: EMAIL, ip_address: '192.0.2.1' } }).user).toEqual({ id: USER_ID })
})

test('keeps what Sentry needs to group and symbolicate an event', () => {
	const event = {
		event_id: 'fc6d8c0c43fc4630ad850ee518f1b9d0',
		release: 'app.sahra@1.0.0+1',
		debug_meta: { images: [{ debug_id: USER_ID }] },
		contexts: { trace: { trace_id: '743ad8bbfdd84e99bc38b4729e2864de' } },
		exception: { values: [{ value: 'x is undefined', stacktrace: { frames: [{ lineno: 1, colno: 12345678 }] } }] }
	}
	expect(scrubEvent(event)).toEqual(event)
})
