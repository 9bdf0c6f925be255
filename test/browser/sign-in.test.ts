import { test } from 'vitest'
import { signInThroughScreen } from '../support/sign-in.ts'
import { expect, startTestBrowser } from '../support/test-browser.ts'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const browser = await startTestBrowser(server)

test('the sixth digit of the e-mailed code signs in', async () => {
	const { email } = await server.fixtures.createUser()
	const { page, t } = await browser.openApp({ locale: 'en-JO' })
	await page.getByRole('button', { name: 'English' }).click()
	await page.getByRole('button', { name: t('continue') }).click()
	await signInThroughScreen({ page, t, server, email })
	await expect(page.getByRole('tab', { name: t('tabs.home') })).toBeVisible()
})
