import { existsSync, readdirSync } from 'node:fs'
import path from 'node:path'
import { darkTheme, lightTheme } from '../../../app/src/theme/themes'
import { parseXmlFile, readAppFile, resolveAppPath } from '../support/project-files'

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml'
const RESOURCES = 'android/app/src/main/res'

const { manifest } = parseXmlFile(MANIFEST_PATH)
const buildScript = readAppFile('android/app/build.gradle')
const resourcePaths = readdirSync(resolveAppPath(RESOURCES), { recursive: true }).map(name => `${RESOURCES}/${name}`)
const xmlPaths = [MANIFEST_PATH, ...resourcePaths.filter(name => name.endsWith('.xml'))]

function isResourceDefined(type, name) {
	const isFile = resourcePaths.some(file => file.startsWith(`${RESOURCES}/${type}`) && path.parse(file).name === name)
	return isFile || xmlPaths.some(file => readAppFile(file).includes(`<${type} name="${name}"`))
}

function readColors(directory) {
	const { resources } = parseXmlFile(`${RESOURCES}/${directory}/colors.xml`)
	return Object.fromEntries(resources.color.map(color => [color.name, color['#text']]))
}

test.each(xmlPaths)('%s is well-formed', xmlPath => {
	expect(() => parseXmlFile(xmlPath)).not.toThrow()
})

test('every resource reference resolves', () => {
	// AppCompat defines the resources whose names start with abc_.
	const references = xmlPaths.flatMap(xmlPath => [...readAppFile(xmlPath).matchAll(/@(\w+)\/(?!abc_)(\w+)/g)])

	expect(references.length).toBeGreaterThan(0)
	expect(references.filter(([, type, name]) => !isResourceDefined(type, name)).map(String)).toEqual([])
})

test('the app requests only the network, notifications and billing', () => {
	const permissions = manifest['uses-permission'].filter(permission => permission['tools:node'] !== 'remove')

	expect(permissions.map(permission => permission['android:name'])).toEqual([
		'android.permission.INTERNET',
		'android.permission.POST_NOTIFICATIONS',
		'com.android.vending.BILLING'
	])
})

test('a browser can open sahra:// links', () => {
	const filter = manifest.application.activity['intent-filter'].find(({ data }) => data?.['android:scheme'] === 'sahra')

	expect(filter.category).toContainEqual({ 'android:name': 'android.intent.category.BROWSABLE' })
})

test("cleartext traffic follows React Native's placeholder, which is false in a release build", () => {
	expect(manifest.application['android:usesCleartextTraffic']).toBe('${usesCleartextTraffic}')
	expect(manifest.application['android:networkSecurityConfig']).toBeUndefined()
	expect(buildScript).not.toContain('manifestPlaceholders')
})

test('a release build never uses the debug key', () => {
	expect(buildScript).toMatch(/release \{\s+signingConfig signingConfigs\.release/)
	expect(buildScript).not.toMatch(/signingConfigs\.debug|debug\.keystore/)
})

test('views support right-to-left layout while the global flag is off from the first launch', () => {
	const application = readAppFile('android/app/src/main/java/app/sahra/MainApplication.kt')

	expect(manifest.application['android:supportsRtl']).toBe('true')
	expect(application).toMatch(/allowRTL\(this, false\).*loadReactNative\(this\)/s)
})

test.each([
	['android/settings.gradle', /includeBuild\("(.+?)"\)/g, 'android'],
	['android/app/build.gradle', /file\("(\.\..+?)"\)/g, 'android/app'],
	['android/app/build.gradle', /\$nodeModulesDirectory\/([^"%]+)/g, '../node_modules']
])('the paths in %s that match %s exist', (scriptPath, pattern, baseDirectory) => {
	const paths = [...readAppFile(scriptPath).matchAll(pattern)].map(match => resolveAppPath(baseDirectory, match[1]))

	expect(paths.length).toBeGreaterThan(0)
	expect(paths.filter(referencedPath => !existsSync(referencedPath))).toEqual([])
})

test.each([
	['values', 'Sahra'],
	['values-ar', 'سهرة']
])('the display name in %s is %s', (directory, expected) => {
	expect(parseXmlFile(`${RESOURCES}/${directory}/strings.xml`).resources.string['#text']).toBe(expected)
})

test("the native colors equal the theme's", () => {
	const { accent, background, nightTop, nightBottom } = lightTheme.colors

	expect(readColors('values')).toEqual({ accent, background, night_top: nightTop, night_bottom: nightBottom })
	expect(readColors('values-night')).toEqual({ background: darkTheme.colors.background })
})
