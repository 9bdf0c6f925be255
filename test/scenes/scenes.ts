import { createTestLogins, loadDemoCatalogue } from '../../dev/demo/load-demo-data.ts'
import { CatalogueStore } from '../../server/src/catalogue/catalogue.store.ts'
import { TasteModelService } from '../../server/src/recommendations/model/taste-model.service.ts'
import { expect, startTestBrowser } from '../support/test-browser.ts'
import { startTestServer } from '../support/test-server.ts'

/**
 * Every screen, sheet and state of the app. A `*.scenes.ts` file exports a default array of scenes:
 *   name       unique, kebab-case
 *   login      'free' | 'pro' | 'expert' (the demo logins), 'new' (an empty account, the default) or null (signed out)
 *   user       column overrides for a 'new' account
 *   path       a string, or `async ({server, client}) => string`, which may also create data
 *   api        'loading' | 'error' | 'unreachable': how every API request behaves
 *   beforeLoad `async page => ...`, run before the app starts
 *   act        `async ({page, context, t, server, client}) => ...`, which brings the screen to the state to capture
 */
export const SCENES = Object.values(import.meta.glob('./*.scenes.ts', { eager: true, import: 'default' })).flat()

const ANIMATION_DURATION_MS = 450
const ERROR_MESSAGES = { ar: 'حدث خطأ عندنا. حاول مرة أخرى.', en: 'Something went wrong on our side. Try again.' }

const API_HANDLERS = {
	loading: () => undefined,
	error: (route, language) =>
		route.fulfill({ status: 500, json: { code: 'internal_error', message: ERROR_MESSAGES[language] } }),
	unreachable: route => route.abort()
}

/** Starts a server with the demo data and returns a function that opens a scene in a language. */
export async function startSceneRunner() {
	const server = await startTestServer()
	await loadDemoCatalogue(server.dataSource)
	await createTestLogins(server.dataSource)
	await server.app.get(CatalogueStore).applyChanges()
	await server.app.get(TasteModelService).trainModel()
	const browser = await startTestBrowser(server)

	async function createSceneClient({ login = 'new', user }, language) {
		if (login === null) return undefined
		if (login === 'new') return server.createClient({ language, country: 'JO', ...user })
		const [[{ id }]] = await server.dataSource.query('UPDATE users SET language = $2 WHERE email = $1 RETURNING id', [
			`${login}@sahra.example`,
			language
		])
		return server.createSession(id)
	}

	return async function openScene(scene, language, contextOptions = {}) {
		const client = await createSceneClient(scene, language)
		const path = typeof scene.path === 'function' ? await scene.path({ server, client }) : scene.path
		const beforeLoad = async page => {
			if (scene.api) await page.route('**/api/**', route => API_HANDLERS[scene.api](route, language))
			await scene.beforeLoad?.(page)
		}
		const device = await browser.openApp({ client, path, beforeLoad, locale: `${language}-JO`, ...contextOptions })
		const { page, t } = device
		await page.getByRole('button').first().waitFor()
		await scene.act?.({ ...device, server, client })
		if (scene.api !== 'loading') await expect(page.getByRole('progressbar', { name: t('loading') })).toHaveCount(0)
		await page.waitForTimeout(ANIMATION_DURATION_MS)
		return page
	}
}
