import { expect, test } from 'vitest'
import { CONSOLE_SCENES, startConsoleScenes } from '../support/console-scenes.ts'

const OUTPUT_DIRECTORY = '.output/screenshots/console'
const VIEWPORTS = [
	{ width: 1360, height: 900 },
	{ width: 390, height: 844 }
]
const RELAYOUT_DURATION_MS = 300

const openScene = await startConsoleScenes('production')

test.for(CONSOLE_SCENES.map(scene => [scene.name, scene]))('console-%s', async ([name, scene]) => {
	for (const language of ['ar', 'en']) {
		const page = await openScene(scene, { language })
		for (const viewport of VIEWPORTS) {
			await page.setViewportSize(viewport)
			for (const colorScheme of ['dark', 'light']) {
				await page.emulateMedia({ colorScheme })
				await page.waitForTimeout(RELAYOUT_DURATION_MS)
				await page.screenshot({
					path: `${OUTPUT_DIRECTORY}/${name}-${language}-${colorScheme}-${viewport.width}.png`,
					animations: 'disabled',
					caret: 'initial'
				})
			}
			expect.soft(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(viewport.width)
		}
	}
})
