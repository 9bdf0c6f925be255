import { describe, expect, test } from 'vitest'
import { DEV_ENVIRONMENT } from '../../dev/dev-server.ts'
import { createStoreBilling } from '../../server/src/billing/create-store-billing.ts'
import { parseEnvironment, settingsSchema } from '../../server/src/settings/settings.ts'
import { startTestServer } from '../support/test-server.ts'
import { createKeyPair } from '../support/vendor-server.ts'

const REQUIRED_VARIABLES = {
	...DEV_ENVIRONMENT,
	DATABASE_URL: 'postgres://127.0.0.1/sahra',
	SMTP_URL: 'smtp://127.0.0.1'
}
const parseSettings = variables => parseEnvironment(settingsSchema, { ...REQUIRED_VARIABLES, ...variables })

const server = await startTestServer({ dependencies: { storeBilling: createStoreBilling(parseSettings({})) } })

describe('a server without vendor settings', () => {
	test('lists no store', async () => {
		const { body } = await (await server.createClient()).get('/billing/status')
		expect(body).toEqual({ tier: 'free', subscription: null, availableStores: [] })
	})

	test('says that purchases are unavailable', async () => {
		const client = await server.createClient()
		const { body } = await client.post('/billing/purchases', { store: 'google', purchaseToken: 'token' })
		expect(body.code).toBe('purchases_unavailable')
	})

	test('offers only e-mail sign-in', async () => {
		expect((await server.anonymous.get('/auth/methods')).body).toEqual({ apple: false, phone: false })
	})

	test.for([
		['/auth/phone', { phone: '+962790123456' }],
		['/auth/apple', { identityToken: 'token', authorizationCode: 'code', nonce: 'n'.repeat(32) }]
	])('refuses %s', async ([path, body]) => {
		expect((await server.anonymous.post(path, body)).body.code).toBe('sign_in_method_unavailable')
	})
})

describe('vendor settings', () => {
	test('a partly set group names its missing variables in one line', () => {
		expect(() => parseSettings({ APPLE_SIGN_IN_BUNDLE_ID: 'app.sahra', APPLE_SIGN_IN_TEAM_ID: 'TEAM' })).toThrow(
			/^Invalid settings: APPLE_SIGN_IN_KEY_ID is not set; APPLE_SIGN_IN_PRIVATE_KEY is not set$/
		)
	})

	test.for([
		['APP_STORE_PRIVATE_KEY', 'AuthKey.p8', 'must be an EC private key in PEM format'],
		['GOOGLE_PLAY_PRIVATE_KEY', createKeyPair('ec').privatePem, 'must be an RSA private key in PEM format'],
		['APP_STORE_ROOT_CERTIFICATE', 'AppleRootCA-G3.cer', 'must be a base64-encoded certificate'],
		['SMS_GATEWAY_ADDRESS', 'sms.example.com', 'must have the form {number}@sms.example.com']
	])('a malformed %s is named with its expected form', ([name, value, expectedMessage]) => {
		expect(() => parseSettings({ [name]: value })).toThrow(`${name} ${expectedMessage}`)
	})
})
