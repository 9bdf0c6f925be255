import { expect, test } from 'vitest'
import { listSeriousViolations } from '../support/accessibility.ts'
import { CONSOLE_SCENES, startConsoleScenes } from '../support/console-scenes.ts'

/** The pages share their components, so each page is checked in one of these variants. */
const VARIANTS = [
	{ language: 'ar', colorScheme: 'dark' },
	{ language: 'en', colorScheme: 'light' }
]

const openScene = await startConsoleScenes('development')
// A development build of react-admin logs every refused request as an error.
const scenes = CONSOLE_SCENES.filter(scene => !scene.hasRefusedRequest)

test.for(scenes.map((scene, index) => [scene.name, scene, VARIANTS[index % VARIANTS.length]]))(
	'console page %s has no serious axe violation',
	async ([, scene, variant]) => {
		const page = await openScene(scene, { ...variant, reducedMotion: 'reduce' })
		expect(await listSeriousViolations(page)).toEqual([])
	}
)
