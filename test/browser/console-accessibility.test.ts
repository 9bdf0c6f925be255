import AxeBuilder from '@axe-core/playwright'
import { expect, test } from 'vitest'
import { CONSOLE_SCENES, startConsoleScenes } from '../support/console-scenes.ts'

const VARIANTS = [
	{ language: 'ar', colorScheme: 'dark' },
	{ language: 'en', colorScheme: 'light' }
]

const openScene = await startConsoleScenes('development')

async function listSeriousViolations(page) {
	const { violations } = await new AxeBuilder({ page }).setLegacyMode().options({ preload: false }).analyze()
	return violations
		.filter(violation => ['serious', 'critical'].includes(violation.impact))
		.flatMap(violation => violation.nodes.map(node => `${violation.id}: ${node.html} ${node.failureSummary}`))
}

test.for(CONSOLE_SCENES.map(scene => [scene.name, scene]))(
	'console page %s has no serious axe violation',
	async ([, scene]) => {
		for (const variant of VARIANTS) {
			const page = await openScene(scene, { ...variant, reducedMotion: 'reduce' })
			expect.soft(await listSeriousViolations(page)).toEqual([])
		}
	}
)
