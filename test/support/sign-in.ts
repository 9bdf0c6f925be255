/** Completes the sign-in screen, which must be open, with the code from the server's inbox. */
export async function signInThroughScreen({ page, t, server, email }) {
	await page.getByRole('textbox', { name: t('account:emailLabel') }).fill(email)
	await page.getByRole('button', { name: t('account:sendCode') }).click()
	const codeField = page.getByRole('textbox', { name: t('account:codeLabel') })
	await codeField.waitFor()
	await codeField.fill(server.readSignInCode(email))
	await codeField.waitFor({ state: 'detached' })
}
