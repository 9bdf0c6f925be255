// IBM publishes Plex to npm as WOFF2 only. Android and iOS bundle TrueType, so the files are decompressed on install.
import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises'
import wawoff2 from 'wawoff2'

const packageDirectory = new URL('.', import.meta.resolve('@ibm/plex-sans-arabic/package.json'))
const outputDirectory = new URL('../src/assets/fonts/', import.meta.url)

// iOS selects a font by PostScript name and Android by file name, so each file takes its PostScript name.
const POSTSCRIPT_NAMES = {
	Regular: 'IBMPlexSansArabic',
	Medium: 'IBMPlexSansArabic-Medm',
	SemiBold: 'IBMPlexSansArabic-SmBld',
	Bold: 'IBMPlexSansArabic-Bold'
}

await mkdir(outputDirectory, { recursive: true })
await copyFile(new URL('LICENSE.txt', packageDirectory), new URL('LICENSE.txt', outputDirectory))
for (const [weight, postScriptName] of Object.entries(POSTSCRIPT_NAMES)) {
	const woff2 = await readFile(new URL(`fonts/complete/woff2/IBMPlexSansArabic-${weight}.woff2`, packageDirectory))
	await writeFile(new URL(`${postScriptName}.ttf`, outputDirectory), await wawoff2.decompress(woff2))
}
