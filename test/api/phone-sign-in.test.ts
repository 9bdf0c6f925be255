import { expect, test } from 'vitest'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer({ environment: { SMS_GATEWAY_ADDRESS: '{number}@sms.example.com' } })

const getGatewayAddress = phone => `${phone.slice(1)}@sms.example.com`
const requestCode = async phone => {
	await server.anonymous.post('/auth/phone', { phone })
	return server.readSignInCode(getGatewayAddress(phone))
}

test('the method is offered when a gateway is set', async () => {
	expect((await server.anonymous.get('/auth/methods')).body).toEqual({ apple: false, phone: true })
})

test('the texted code creates an account for the number', async () => {
	const phone = '+962790123456'
	const { body } = await server.anonymous.post('/auth/phone', { phone, code: await requestCode(phone), country: 'JO' })
	expect(body).toMatchObject({ isNewUser: true, user: { phone, email: null, country: 'JO' } })
})

test('another spelling of the number reaches the same account', async () => {
	const user = await server.fixtures.createUser({ phone: '+201001234567' })
	const code = await requestCode(user.phone)
	const { body } = await server.anonymous.post('/auth/phone', { phone: '+٢٠ ١٠٠ ١٢٣ ٤٥٦٧', code })
	expect(body.user.id).toBe(user.id)
})

test('the code of one number does not sign in another', async () => {
	const code = await requestCode('+966512345678')
	const { body } = await server.anonymous.post('/auth/phone', { phone: '+966512345679', code })
	expect(body.code).toBe('invalid_code')
})

test('a number outside the nine countries receives no text', async () => {
	const phone = '+447400123456'
	const { status, body } = await server.anonymous.post('/auth/phone', { phone }, { 'accept-language': 'en' })
	expect(status).toBe(422)
	expect(body.message).toContain('nine countries')
	expect(server.inbox.listMessages(getGatewayAddress(phone))).toEqual([])
})

test.for(['447400123456@sms.example.com', '+447400123456@SMS.example.com', '447400123456@uk.sms.example.com'])(
	'the e-mail form sends nothing to the gateway address %s',
	async email => {
		expect((await server.anonymous.post('/auth/email', { email })).status).toBe(422)
		expect(server.inbox.listMessages(email)).toEqual([])
	}
)

test('the e-mail form accepts a domain that only ends with the same letters as the gateway', async () => {
	expect((await server.anonymous.post('/auth/email', { email: 'user@prisms.example.com' })).status).toBe(200)
})

test('a texted code does not work in the e-mail form', async () => {
	const phone = '+971501234567'
	const code = await requestCode(phone)
	expect((await server.anonymous.post('/auth/email', { email: getGatewayAddress(phone), code })).status).toBe(422)
})
