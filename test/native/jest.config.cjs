const path = require('node:path')
const preset = require('@react-native/jest-preset')

const rootDir = path.join(__dirname, '../..')

/** Packages that publish Flow, JSX, TypeScript or ES modules to React Native. */
const UNCOMPILED_PACKAGES = [
	'[^/]*react-native',
	'@(invertase|notifee|react-navigation|reduxjs|shopify)/',
	'(immer|react-redux|standard-navigation|uuid)/'
]

const transform = {
	'\\.(m?js|tsx?)$': ['babel-jest', { configFile: path.join(rootDir, 'app/babel.config.js') }]
}

const createPlatformProject = platform => ({
	...preset,
	rootDir,
	displayName: platform,
	roots: ['<rootDir>/test/native'],
	testMatch: ['<rootDir>/test/native/{adapters,app}/*.test.ts'],
	haste: { ...preset.haste, defaultPlatform: platform },
	modulePaths: ['<rootDir>/app/node_modules'],
	resolver: '<rootDir>/test/native/support/resolver.cjs',
	transform: { ...transform, ...preset.transform },
	transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
	globalSetup: '<rootDir>/test/native/support/global-setup.cjs',
	globalTeardown: '<rootDir>/test/native/support/global-teardown.cjs',
	setupFiles: [
		...preset.setupFiles,
		'<rootDir>/test/native/support/native-mocks.ts',
		'<rootDir>/app/src/theme/unistyles.ts'
	]
})

module.exports = {
	rootDir,
	testTimeout: 120_000,
	projects: [
		createPlatformProject('android'),
		createPlatformProject('ios'),
		{ rootDir, displayName: 'projects', roots: ['<rootDir>/test/native/projects'], transform }
	]
}
