const aliases = require('./aliases')

module.exports = {
	presets: ['module:@react-native/babel-preset'],
	plugins: [
		// zod uses `export * as`, which the React Native preset does not transform.
		'@babel/plugin-transform-export-namespace-from',
		['module-resolver', { alias: aliases, extensions: ['.ts', '.tsx'] }],
		['react-native-unistyles/plugin', { root: 'src' }],
		'react-native-worklets/plugin'
	]
}
