const path = require('node:path')
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')
const { withSentryConfig } = require('@sentry/react-native/metro')

const config = mergeConfig(getDefaultConfig(__dirname), {
	watchFolders: [path.join(__dirname, '../node_modules'), path.join(__dirname, '../contract')]
})

// Sentry adds the debug id that pairs a bundle with its source map. Its browser-only packages are left out.
module.exports = withSentryConfig(config, { includeWebReplay: false, includeWebFeedback: false })
