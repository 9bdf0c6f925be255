import { expect, test } from 'vitest'
import { SCENES, startSceneRunner } from '../scenes/scenes.ts'
import { listSeriousViolations, listSmallTouchTargets } from '../support/accessibility.ts'

const NARROWEST_VIEWPORT = { width: 320, height: 640 }

const openScene = await startSceneRunner()
// Pressed feedback dims a control for the duration of a gesture.
const scenesAtRest = SCENES.filter(scene => !scene.isMidGesture)

test.for(scenesAtRest.map(scene => [scene.name, scene]))('%s is accessible', async ([, scene]) => {
	const page = await openScene(scene, 'ar', { viewport: NARROWEST_VIEWPORT })
	expect.soft(await listSmallTouchTargets(page)).toEqual([])
	for (const colorScheme of ['light', 'dark']) {
		await page.emulateMedia({ colorScheme })
		expect.soft(await listSeriousViolations(page), colorScheme).toEqual([])
	}
})
