import { existsSync } from 'node:fs'
import path from 'node:path'
import { chromium, expect as playwrightExpect } from '@playwright/test'
import { preview } from 'vite'
import { afterAll, afterEach, inject } from 'vitest'
import { i18n } from '../../app/src/i18n/i18n.ts'
import { serializeStoredValue } from '../../app/src/store/persistence.ts'
import { LOOPBACK_HOST } from '../../dev/inbox.ts'
import { createApiProxy } from '../../dev/preview-config.ts'

export const expect = playwrightExpect.configure({ timeout: 20_000 })

/** The headless shell is preferred because it opens a page in a fraction of the time. */
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']
/** Notices about conditions that tests cause on purpose: a failed request, and the reduced-motion setting. */
const EXPECTED_LOG_PATTERN = /^(Failed to load resource|\[Reanimated\] Reduced motion setting is enabled)/

function findChromium() {
	const candidates = process.env.PATH.split(path.delimiter).flatMap(directory =>
		CHROMIUM_NAMES.map(name => path.join(directory, name))
	)
	const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync)
	if (!executablePath) throw new Error('Chromium was not found on PATH. Set CHROMIUM_PATH to its executable.')
	return executablePath
}

/** Stores what the app stores after a sign-in. */
function seedSession(page, { sessionToken, refreshToken, user }) {
	const session = serializeStoredValue({
		language: user.language,
		country: user.country,
		user,
		isCriticPickerPending: false
	})
	return page.evaluate(
		([tokens, sessionText]) =>
			Promise.all([window.tokenVault.writeTokens(tokens), window.storage.setItem('session', sessionText)]),
		[{ sessionToken, refreshToken }, session]
	)
}

/**
 * Starts Chromium and serves the app preview against `server`. Await it at the top level of a test file.
 * Pages close after each test, and a test fails when a page logged an error or a warning.
 */
export async function startTestBrowser(server) {
	const browser = await chromium.launch({ executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] })
	const previewServer = await preview({
		configFile: false,
		logLevel: 'silent',
		build: { outDir: inject('previewDirectory') },
		preview: { host: LOOPBACK_HOST, port: 0, proxy: createApiProxy(server.url) }
	})
	const previewUrl = `http://${LOOPBACK_HOST}:${previewServer.httpServer.address().port}`
	const consoleProblems = []

	afterEach(async () => {
		await Promise.all(browser.contexts().map(context => context.close()))
		expect(consoleProblems.splice(0)).toEqual([])
	})
	afterAll(async () => {
		await browser.close()
		await previewServer.close()
	})

	/** Opens a blank page with its own storage. `window.open` calls are recorded instead of performed. */
	async function openPage(contextOptions = {}) {
		const context = await browser.newContext({
			baseURL: previewUrl,
			viewport: { width: 390, height: 844 },
			locale: 'en-GB',
			...contextOptions
		})
		context.setDefaultTimeout(20_000)
		await context.route(
			url => url.hostname !== LOOPBACK_HOST,
			route => route.abort()
		)
		const openedUrls = []
		await context.exposeFunction('recordOpenedUrl', url => openedUrls.push(url))
		await context.addInitScript(() => (window.open = url => void window.recordOpenedUrl(url)))
		const page = await context.newPage()
		page.on('pageerror', error => consoleProblems.push(error.stack))
		page.on('console', message => {
			const isProblem = ['error', 'warning'].includes(message.type()) && !EXPECTED_LOG_PATTERN.test(message.text())
			if (isProblem) consoleProblems.push(message.text())
		})
		return { page, context, openedUrls }
	}

	/**
	 * Opens the app at `path` on a new device, signed in as `client` when one is given.
	 * `beforeLoad(page)` runs on the app's origin before the app starts. `t` translates in the user's language.
	 */
	async function openApp({ client, path: appPath = '/', beforeLoad, ...contextOptions } = {}) {
		const device = await openPage(contextOptions)
		await device.page.goto('/storage.html')
		if (client) await seedSession(device.page, client)
		await beforeLoad?.(device.page)
		await device.page.goto(appPath)
		const language = client?.user.language ?? (contextOptions.locale?.startsWith('ar') ? 'ar' : 'en')
		await i18n.changeLanguage(language)
		return { ...device, t: i18n.getFixedT(language) }
	}

	return { openPage, openApp }
}
