import { test } from 'vitest'
import { openSignInScreen, requestEmailCode, signInThroughScreen } from '../support/sign-in.ts'
import { expect, startTestBrowser } from '../support/test-browser.ts'
import { startTestServer } from '../support/test-server.ts'
import { startAppleId } from '../support/vendor-apple-id.ts'

const appleId = await startAppleId()
const server = await startTestServer({
	environment: { ...appleId.environment, SMS_GATEWAY_ADDRESS: '{number}@sms.example.com' }
})
const browser = await startTestBrowser(server)

async function openSignIn(beforeLoad?) {
	const { page, t } = await browser.openApp({ locale: 'ar-JO', beforeLoad })
	await openSignInScreen({ page, t })
	return { page, t, homeTab: page.getByRole('tab', { name: t('tabs.home') }) }
}

test('a malformed address is reported beside the field', async () => {
	const { page, t } = await openSignIn()
	await page.getByRole('textbox').fill('layla@example')
	await page.getByRole('button', { name: t('account:sendCode') }).click()
	await expect(page.getByRole('alert')).toHaveText(t('account:emailInvalid'))
})

test('going back from the code keeps the address for correction', async () => {
	const { email } = await server.fixtures.createUser()
	const { page, t, homeTab } = await openSignIn()
	await requestEmailCode({ page, t, email: 'typo@example.com' })
	await page.getByRole('button', { name: t('back') }).click()
	await expect(page.getByRole('textbox')).toHaveValue('typo@example.com')
	await signInThroughScreen({ page, t, server, email })
	await expect(homeTab).toBeVisible()
})

test('after a wrong code and the countdown, a new code signs in', async () => {
	const { email } = await server.fixtures.createUser()
	const { page, t, homeTab } = await openSignIn(blankPage => blankPage.clock.install())
	const codeField = await requestEmailCode({ page, t, email })
	await codeField.fill(server.readSignInCode(email) === '000000' ? '000001' : '000000')
	await expect(page.getByRole('alert')).toHaveText('الرمز غير صحيح أو انتهت صلاحيته.')

	await page.clock.fastForward(30_000)
	await page.getByRole('button', { name: t('account:resendCode') }).click()
	await expect(codeField).toBeEmpty()
	await codeField.fill(server.inbox.listMessages(email)[0].text)
	await expect(homeTab).toBeVisible()
})

test('a local number in Arabic-Indic digits signs in by text message', async () => {
	await server.fixtures.createUser({ phone: '+962790123456' })
	const { page, t, homeTab } = await openSignIn()
	await page.getByRole('button', { name: t('account:usePhone') }).click()
	await page.getByRole('textbox', { name: t('account:phoneLabel') }).fill('٠٧٩٠١٢٣٤٥٦')
	await page.getByRole('button', { name: t('account:sendCode') }).click()
	await page.getByText('+962790123456').waitFor()
	await page.getByRole('textbox').fill(server.readSignInCode('962790123456@sms.example.com'))
	await expect(homeTab).toBeVisible()
})

test('a method that the server lacks is not offered', async () => {
	const { page, t } = await openSignIn(async blankPage => {
		await blankPage.exposeFunction('requestAppleCredential', () => null)
		await blankPage.route('**/auth/methods', route => route.fulfill({ json: { apple: true, phone: false } }))
	})
	await expect(page.getByRole('button', { name: 'Apple' })).toBeVisible()
	await expect(page.getByRole('button', { name: t('account:usePhone') })).toHaveCount(0)
})

test('a first sign-in with Apple leads to the Critic Picker', async () => {
	await server.fixtures.createCritic({ nameAr: 'ناقد الاختبار' })
	const { page } = await openSignIn(blankPage =>
		blankPage.exposeFunction('requestAppleCredential', appleId.issueCredential)
	)
	await page.getByRole('button', { name: 'Apple' }).click()
	await expect(page.getByText('ناقد الاختبار')).toBeVisible()
})

test('a first sign-in by e-mail leads to the Critic Picker', async () => {
	await server.fixtures.createCritic({ nameAr: 'ناقدة البريد' })
	const { page, t } = await openSignIn()
	await signInThroughScreen({ page, t, server, email: 'newcomer@example.com' })
	await expect(page.getByText('ناقدة البريد')).toBeVisible()
})
