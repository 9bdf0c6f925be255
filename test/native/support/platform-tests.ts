import { Platform } from 'react-native'

/** Declares the tests in `declareTests` only in the Jest project of `platform`. */
export function describePlatform(platform, declareTests) {
	if (Platform.OS === platform) describe(`on ${platform}`, declareTests)
}
