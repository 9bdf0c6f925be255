import { randomUUID } from 'node:crypto'
import { PRO_REQUIRED } from '../../server/src/http/api-error.ts'
import { openSignInScreen, requestEmailCode } from '../support/sign-in.ts'

const SUBSCRIPTION_PATH = '/settings/subscription'
const DELETION_PATH = '/settings/delete-account'
const GRACE_PERIOD_MS = 6 * 86_400_000

const enableEveryMethod = async page => {
	await page.exposeFunction('requestAppleCredential', () => null)
	await page.route('**/auth/methods', route => route.fulfill({ json: { apple: true, phone: true } }))
}

export default [
	{ name: 'sign-in', login: null, beforeLoad: enableEveryMethod, act: openSignInScreen },
	{
		name: 'sign-in-phone-error',
		login: null,
		beforeLoad: enableEveryMethod,
		act: async ({ page, t }) => {
			await openSignInScreen({ page, t })
			await page.getByRole('button', { name: t('account:usePhone') }).click()
			await page.getByRole('textbox').fill('+962 79 12')
			await page.getByRole('button', { name: t('account:sendCode') }).click()
		}
	},
	{
		name: 'sign-in-code',
		login: null,
		act: async ({ page, t }) => {
			await openSignInScreen({ page, t })
			const codeField = await requestEmailCode({ page, t, email: `layla.${randomUUID().slice(0, 4)}@example.com` })
			await codeField.fill('4821')
		}
	},
	{
		name: 'subscription',
		path: SUBSCRIPTION_PATH,
		act: ({ page, t }) => page.getByRole('tab', { name: t('subscription:periods.yearly') }).click()
	},
	{
		name: 'subscription-comparison',
		path: SUBSCRIPTION_PATH,
		act: ({ page, t }) => page.getByRole('link', { name: t('settings:terms') }).scrollIntoViewIfNeeded()
	},
	{
		name: 'subscription-grace',
		user: { tier: 'pro' },
		path: async ({ server, client }) => {
			await client.post('/billing/purchases', { store: 'apple', purchaseToken: `${randomUUID()}.sahra_pro_monthly` })
			await server.dataSource.query(`UPDATE subscriptions SET state = 'grace', expires_at = $2 WHERE user_id = $1`, [
				client.user.id,
				new Date(Date.now() + GRACE_PERIOD_MS)
			])
			return SUBSCRIPTION_PATH
		}
	},
	{ name: 'subscription-offline', path: SUBSCRIPTION_PATH, api: 'unreachable' },
	{
		name: 'upgrade-sheet',
		path: '/critics',
		act: async ({ page, t }) => {
			const json = { code: PRO_REQUIRED.code, message: PRO_REQUIRED.message[t.lng] }
			await page.route('**/follows/*', route => route.fulfill({ status: PRO_REQUIRED.status, json }))
			await page.getByText(t('critics:follow'), { exact: true }).first().click()
			await page.getByRole('button', { name: t('subscription:seePlans') }).waitFor()
		}
	},
	{ name: 'delete-account', path: DELETION_PATH },
	{
		name: 'delete-account-confirm',
		path: DELETION_PATH,
		act: ({ page, t }) => page.getByRole('button', { name: t('account:deleteAccount') }).click()
	}
]
