import { execFile } from 'node:child_process'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'
import { afterAll } from 'vitest'
import { I18N_PROVIDERS } from '../../console/src/i18n/providers.ts'
import { startTestBrowser } from './test-browser.ts'
import { startTestServer } from './test-server.ts'

const PUBLIC_URL = 'https://sahra.example'

async function buildConsole(mode) {
	const outputDirectory = await mkdtemp(path.join(tmpdir(), 'sahra-console-'))
	afterAll(() => rm(outputDirectory, { recursive: true }))
	// Test files build concurrently, each into its own directory, so Vite's one-build-per-project lock is not needed.
	const viteArguments = ['--outDir', outputDirectory, '--bypass-lock']
	await promisify(execFile)('npm', ['run', 'build', '-w', 'console', '--', ...viteArguments], {
		env: { ...process.env, NODE_ENV: mode }
	})
	return outputDirectory
}

/**
 * Builds the console, and starts a server that serves it and a browser. Await it at the top level of a test file.
 * With `mode` 'development', React's warnings and missing translations fail the test.
 */
export async function startTestConsole(mode) {
	const server = await startTestServer({ environment: { PUBLIC_URL, CONSOLE_DIRECTORY: await buildConsole(mode) } })
	const browser = await startTestBrowser(server)

	/** Opens the console at `route`, signed in as `editor` when one is given. */
	async function openConsole({ editor, route = '/', language = 'en', ...contextOptions } = {}) {
		const tokens = editor ? [{ name: 'sahra.console.tokens', value: JSON.stringify(editor.client) }] : []
		const { page, context } = await browser.openPage({
			baseURL: `${server.url}/console/`,
			viewport: { width: 1360, height: 900 },
			locale: language,
			storageState: { cookies: [], origins: [{ origin: server.url, localStorage: tokens }] },
			...contextOptions
		})
		await context.route(`${PUBLIC_URL}/**`, async publicRoute => {
			const url = publicRoute.request().url().replace(PUBLIC_URL, server.url)
			await publicRoute.fulfill({ response: await publicRoute.fetch({ url }) })
		})
		await page.goto(`#${route}`)
		await page.getByRole('heading', { level: 1 }).waitFor()
		return { page, context, translate: I18N_PROVIDERS[language].translate }
	}

	return { server, browser, openConsole }
}

export const selectFile = (page, name, content) =>
	page
		.locator('input[type=file]')
		.setInputFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) })

/** Types each of `values` into consecutive fields, starting at the focused one. */
export async function typeFields(page, values) {
	for (const [index, value] of values.entries()) {
		if (index > 0) await page.keyboard.press('Tab')
		await page.keyboard.type(value)
	}
}
