import { execFileSync } from 'node:child_process'
import { existsSync } from 'node:fs'
import path from 'node:path'
import sharp from 'sharp'
import xcode from 'xcode'
import { FONTS } from '../../../app/src/theme/typography'
import { parsePlistFile, parseXmlFile, readAppFile, resolveAppPath } from '../support/project-files'

const PROJECT_PATH = 'ios/Sahra.xcodeproj/project.pbxproj'
const ASSET_CATALOG = 'ios/Sahra/Images.xcassets'
const FONT_FILE_NAMES = Object.values(FONTS).map(name => `${name}.ttf`)

const infoPlist = parsePlistFile('ios/Sahra/Info.plist')
const { project } = xcode.project(resolveAppPath(PROJECT_PATH)).parseSync().hash
const objectsById = Object.assign({}, ...Object.values(project.objects))

const listObjects = isa => Object.values(objectsById).filter(object => object.isa === isa)
const unquoteValue = (value = '') => (value.startsWith('"') ? JSON.parse(value) : value)

function listFilePaths(object, directory) {
	const objectPath = path.join(directory, unquoteValue(object.path))
	return object.children?.flatMap(child => listFilePaths(objectsById[child.value], objectPath)) ?? [objectPath]
}

describe('the Xcode project', () => {
	test.each([PROJECT_PATH, 'ios/Sahra.xcodeproj/xcshareddata/xcschemes/Sahra.xcscheme'])(
		'every object id in %s is defined',
		filePath => {
			const ids = readAppFile(filePath).match(/\b[0-9A-F]{24}\b/g)

			expect(ids.filter(id => !(id in objectsById))).toEqual([])
		}
	)

	test('the scheme archives the Release configuration', () => {
		const { Scheme } = parseXmlFile('ios/Sahra.xcodeproj/xcshareddata/xcschemes/Sahra.xcscheme')

		expect(Scheme.ArchiveAction.buildConfiguration).toBe('Release')
	})

	test("every file in the app's group exists", () => {
		const group = listObjects('PBXGroup').find(({ name }) => name === 'Sahra')

		expect(listFilePaths(group, resolveAppPath('ios')).filter(filePath => !existsSync(filePath))).toEqual([])
	})

	test.each([...FONT_FILE_NAMES, 'InfoPlist.strings', 'PrivacyInfo.xcprivacy'])('the app bundles %s', fileName => {
		const [{ files }] = listObjects('PBXResourcesBuildPhase')
		const resources = files.map(file => objectsById[objectsById[file.value].fileRef])

		expect(resources.map(resource => unquoteValue(resource.name ?? resource.path))).toContain(fileName)
	})

	test('both configurations are entitled to Sign in with Apple', () => {
		const [target] = listObjects('PBXNativeTarget')
		const entitlements = objectsById[target.buildConfigurationList].buildConfigurations.map(({ value }) =>
			parsePlistFile(`ios/${objectsById[value].buildSettings.CODE_SIGN_ENTITLEMENTS}`)
		)

		expect(entitlements.map(values => values['com.apple.developer.applesignin'])).toEqual([['Default'], ['Default']])
	})

	test.each(listObjects('PBXShellScriptBuildPhase'))('the phase $name is valid shell', ({ shellScript }) => {
		expect(() => execFileSync('sh', ['-n'], { input: unquoteValue(shellScript) })).not.toThrow()
	})

	test("Sentry's scripts are where .xcode.env expects them", () => {
		const [, directory] = readAppFile('ios/.xcode.env').match(/SENTRY_SCRIPTS_DIRECTORY="\$SRCROOT\/(.+)"/)

		expect(existsSync(resolveAppPath('ios', directory, 'sentry-xcode.sh'))).toBe(true)
	})
})

describe('Info.plist', () => {
	test('allows no cleartext traffic', () => {
		expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false })
	})

	test("registers the theme's fonts", () => {
		expect(infoPlist.UIAppFonts).toEqual(FONT_FILE_NAMES)
	})

	test('registers the sahra:// scheme', () => {
		expect(infoPlist.CFBundleURLTypes).toMatchObject([{ CFBundleURLSchemes: ['sahra'] }])
	})

	test('permits background fetch', () => {
		expect(infoPlist.UIBackgroundModes).toEqual(['fetch'])
		expect(infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual(['com.transistorsoft.fetch'])
	})

	test.each([
		['en', 'Sahra'],
		['ar', 'سهرة']
	])('has its display name and permission prompts in %s', (language, displayName) => {
		const strings = readAppFile(`ios/Sahra/${language}.lproj/InfoPlist.strings`)
		const promptKeys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'))

		expect(strings).toContain(`"CFBundleDisplayName" = "${displayName}";`)
		for (const key of promptKeys) expect(strings).toMatch(new RegExp(`^"${key}" = ".+";$`, 'm'))
	})
})

test('the privacy manifest declares the account data and no tracking', () => {
	const privacyManifest = parsePlistFile('ios/Sahra/PrivacyInfo.xcprivacy')
	const dataTypes = privacyManifest.NSPrivacyCollectedDataTypes.map(entry => entry.NSPrivacyCollectedDataType)

	expect(dataTypes).toContain('NSPrivacyCollectedDataTypeEmailAddress')
	expect(privacyManifest.NSPrivacyTracking).toBe(false)
})

test('the global right-to-left flag is off from the first launch', () => {
	expect(readAppFile('ios/Sahra/AppDelegate.swift')).toMatch(/allowRTL\(false\).*startReactNative\(/s)
})

test("the launch screen's images exist", () => {
	const storyboard = parseXmlFile(`ios/Sahra/${infoPlist.UILaunchStoryboardName}.storyboard`).document
	const imagePaths = storyboard.resources.image.flatMap(({ name }) => {
		const directory = `${ASSET_CATALOG}/${name}.imageset`
		const { images } = JSON.parse(readAppFile(`${directory}/Contents.json`))
		return images.filter(image => image.filename).map(image => resolveAppPath(directory, image.filename))
	})

	expect(imagePaths.map(imagePath => existsSync(imagePath))).toEqual([true, true, true])
})

test('the App Store icon is 1024 pixels square and has no alpha channel', async () => {
	const metadata = await sharp(resolveAppPath(ASSET_CATALOG, 'AppIcon.appiconset/AppIcon.png')).metadata()

	expect(metadata).toMatchObject({ width: 1024, height: 1024, hasAlpha: false })
})
