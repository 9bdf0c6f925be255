/** Passes the language and country screens. The device's locale must name a supported country. */
export async function openSignInScreen({ page, t }) {
	await page.getByRole('button', { name: t(`onboarding:languageNames.${t.lng}`) }).click()
	await page.getByRole('button', { name: t('continue') }).click()
}

/** Submits `email` on the sign-in screen and returns the code field. */
export async function requestEmailCode({ page, t, email }) {
	await page.getByRole('textbox', { name: t('account:emailLabel') }).fill(email)
	await page.getByRole('button', { name: t('account:sendCode') }).click()
	const codeField = page.getByRole('textbox', { name: t('account:codeLabel') })
	await codeField.waitFor()
	return codeField
}

/** Completes the sign-in screen, which must be open, with the code from the server's inbox. */
export async function signInThroughScreen({ page, t, server, email }) {
	const codeField = await requestEmailCode({ page, t, email })
	await codeField.fill(server.readSignInCode(email))
	await codeField.waitFor({ state: 'detached' })
}
