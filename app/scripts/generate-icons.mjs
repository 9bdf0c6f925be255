// Renders the launcher icons, the notification icon and the splash images from the two SVG files in app/assets.
import { mkdir } from 'node:fs/promises'
import path from 'node:path'
import sharp from 'sharp'

const APP_DIRECTORY = path.join(import.meta.dirname, '..')
const ANDROID_RESOURCES = 'android/app/src/main/res'
const IOS_ASSETS = 'ios/Sahra/Images.xcassets'
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 }
const IOS_SCALES = [2, 3]
const TRANSPARENT = '#0000'

/** The mark's size as a fraction of the visible icon. */
const ICON_MARK_RATIO = 0.6
/** Sizes in density-independent pixels. A launcher shows the central 72 of an adaptive icon's 108. */
const SIZES = {
	legacyIcon: 48,
	adaptiveIcon: 108,
	adaptiveIconViewport: 72,
	notificationIcon: 24,
	notificationMark: 22,
	androidSplashCanvas: 288,
	splashMark: 120
}

const trimmedMark = await sharp(path.join(APP_DIRECTORY, 'assets/mark.svg')).trim().toBuffer()

const createBackground = size => sharp(path.join(APP_DIRECTORY, 'assets/background.svg')).resize(size)

const createCanvas = size => sharp({ create: { width: size, height: size, channels: 4, background: TRANSPARENT } })

const createMarkLayer = async size => ({
	input: await sharp(trimmedMark)
		.resize(Math.round(size), Math.round(size), { fit: 'contain', background: TRANSPARENT })
		.toBuffer()
})

const createCircleLayer = (size, radius, blend) => ({
	input: Buffer.from(
		`<svg width="${size}" height="${size}"><circle cx="50%" cy="50%" r="${radius}" fill="#fff"/></svg>`
	),
	blend
})

async function writeImage(relativePath, image) {
	const outputPath = path.join(APP_DIRECTORY, relativePath)
	await mkdir(path.dirname(outputPath), { recursive: true })
	await image.png({ compressionLevel: 9 }).toFile(outputPath)
}

async function writeAndroidImages(density, scale) {
	const iconSize = SIZES.legacyIcon * scale
	const notificationSize = SIZES.notificationIcon * scale
	const circularMask = createCircleLayer(iconSize, iconSize * 0.46, 'dest-in')
	const whiteTint = createCircleLayer(notificationSize, notificationSize, 'in')
	const images = {
		[`mipmap-${density}/ic_launcher.png`]: createBackground(iconSize).composite([
			await createMarkLayer(iconSize * ICON_MARK_RATIO),
			circularMask
		]),
		[`mipmap-${density}/ic_launcher_foreground.png`]: createCanvas(SIZES.adaptiveIcon * scale).composite([
			await createMarkLayer(SIZES.adaptiveIconViewport * ICON_MARK_RATIO * scale)
		]),
		[`drawable-${density}/ic_notification.png`]: createCanvas(notificationSize).composite([
			await createMarkLayer(SIZES.notificationMark * scale),
			whiteTint
		]),
		[`drawable-${density}/bootsplash_logo.png`]: createCanvas(SIZES.androidSplashCanvas * scale).composite([
			await createMarkLayer(SIZES.splashMark * scale)
		])
	}
	for (const [name, image] of Object.entries(images)) await writeImage(`${ANDROID_RESOURCES}/${name}`, image)
}

async function writeIosImages() {
	const icon = createBackground(1024).composite([await createMarkLayer(1024 * ICON_MARK_RATIO)])
	// The App Store rejects an icon that has an alpha channel.
	await writeImage(`${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`, icon.removeAlpha())
	await writeImage(`${IOS_ASSETS}/SplashBackground.imageset/SplashBackground.png`, createBackground(512))
	for (const scale of IOS_SCALES) {
		const { input } = await createMarkLayer(SIZES.splashMark * scale)
		await writeImage(`${IOS_ASSETS}/SplashLogo.imageset/SplashLogo@${scale}x.png`, sharp(input))
	}
}

for (const [density, scale] of Object.entries(ANDROID_SCALES)) await writeAndroidImages(density, scale)
await writeIosImages()
