const resolveWithPreset = require('@react-native/jest-preset/jest/resolver')
const resolveWithReanimated = require('react-native-reanimated/jest/resolver')

/** Jest accepts one resolver, and both React Native and Reanimated require their own. */
module.exports = (request, options) =>
	resolveWithPreset(request, {
		...options,
		defaultResolver: (_request, presetOptions) =>
			resolveWithReanimated(request, { ...presetOptions, defaultResolver: options.defaultResolver })
	})
