import { test } from 'vitest'
import { CatalogueStore } from '../../server/src/catalogue/catalogue.store.ts'
import { expect, startTestBrowser } from '../support/test-browser.ts'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const { openApp } = await startTestBrowser(server)

/** Runs in the page. Records every component render in `window.renders`, through the hook that React DevTools uses. */
function recordRenders() {
	const PERFORMED_WORK_FLAG = 1
	const visitFiber = fiber => {
		if (fiber.flags & PERFORMED_WORK_FLAG) {
			window.renders.push({ name: fiber.type?.name, titleId: fiber.memoizedProps?.titleId })
		}
		if (fiber.child === fiber.alternate?.child) return
		for (let child = fiber.child; child; child = child.sibling) visitFiber(child)
	}
	window.renders = []
	window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
		supportsFiber: true,
		inject: () => 1,
		onCommitFiberRoot: (_rendererId, root) => visitFiber(root.current)
	}
}

test('liking a title re-renders its row and not the list', async () => {
	const client = await server.createClient()
	const titles = await Promise.all(['Theeb', 'Wadjda', 'Omar'].map(titleEn => server.fixtures.createTitle({ titleEn })))
	for (const title of titles) await client.put(`/library/${title.id}`, { watched: true, editedAt: new Date() })
	const { page } = await openApp({ client, path: '/library', beforeLoad: page => page.addInitScript(recordRenders) })
	const takeRenders = () => page.evaluate(() => window.renders.splice(0))
	await page.getByRole('button', { name: 'Options for Theeb' }).click()
	await page.waitForLoadState('networkidle')
	expect((await takeRenders()).map(render => render.name)).toContain('LibraryEntryList')

	const editResponse = page.waitForResponse(`**/api/library/${titles[0].id}`)
	await page.getByRole('checkbox', { name: 'Like' }).click()
	await (await editResponse).finished()
	await expect(page.getByLabel('Liked', { exact: true })).toBeAttached()

	const renders = await takeRenders()
	expect(new Set(renders.flatMap(render => render.titleId ?? []))).toEqual(new Set([titles[0].id]))
	expect(renders.map(render => render.name)).not.toContain('LibraryEntryList')
})

test('a library covered by another screen still renders only the rows near the viewport', async () => {
	const client = await server.createClient()
	await server.dataSource.query(
		`WITH inserted AS (
			INSERT INTO titles (type, title_en) SELECT 'movie', 'Film ' || generate_series(1, 300) RETURNING id
		)
		INSERT INTO library_entries (user_id, title_id, watched) SELECT $1, id, true FROM inserted`,
		[client.user.id]
	)
	await server.app.get(CatalogueStore).applyChanges()
	const { page } = await openApp({ client, path: '/library' })
	await expect(page.getByText('300 titles')).toBeVisible()
	await page.getByRole('button', { name: 'Taste' }).click()
	await expect(page.getByRole('button', { name: 'Rate titles you know' })).toBeVisible()
	expect(await page.getByLabel(/^Options for/).count()).toBeLessThan(30)
})
