import { mkdir, writeFile } from 'node:fs/promises'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import { SCENES, startSceneRunner } from '../scenes/scenes.ts'
import { scaleText } from './scale-text.ts'

const OUTPUT_DIRECTORY = '.output/screenshots'
const HEIGHTS_BY_WIDTH = { 320: 640, 390: 844, 820: 1180 }
const WIDTHS = (process.env.WIDTHS?.split(',') ?? Object.keys(HEIGHTS_BY_WIDTH)).map(Number)
const TEXT_SCALE = Number(process.env.TEXT_SCALE ?? 1)
const SHEET_GAP = 12
const RELAYOUT_DURATION_MS = 250

const openScene = await startSceneRunner()

/** Writes a scene's four variants at one width side by side. */
async function writeContactSheet(name, width, images) {
	const canvas = {
		width: images.length * (width + SHEET_GAP) - SHEET_GAP,
		height: HEIGHTS_BY_WIDTH[width],
		channels: 3,
		background: '#808080'
	}
	await sharp({ create: canvas })
		.composite(images.map((input, index) => ({ input, top: 0, left: index * (width + SHEET_GAP) })))
		.toFile(`${OUTPUT_DIRECTORY}/${name}-${width}.png`)
}

test.for(SCENES.map(scene => [scene.name, scene]))('%s', async ([name, scene]) => {
	await mkdir(`${OUTPUT_DIRECTORY}/${name}`, { recursive: true })
	const imagesByWidth = new Map(WIDTHS.map(width => [width, []]))
	for (const language of ['ar', 'en']) {
		const page = await openScene(scene, language)
		for (const colorScheme of ['dark', 'light']) {
			await page.emulateMedia({ colorScheme })
			for (const width of WIDTHS) {
				await page.setViewportSize({ width, height: HEIGHTS_BY_WIDTH[width] })
				await page.evaluate(scaleText, TEXT_SCALE)
				await page.waitForTimeout(RELAYOUT_DURATION_MS)
				const image = await page.screenshot()
				await writeFile(`${OUTPUT_DIRECTORY}/${name}/${language}-${colorScheme}-${width}.png`, image)
				imagesByWidth.get(width).push(image)
				expect.soft(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(width)
			}
		}
	}
	for (const [width, images] of imagesByWidth) await writeContactSheet(name, width, images)
})
