// Gradle and Xcode run this before a release build. react-native-config only warns about a missing file, and a
// release build blocks cleartext traffic, so either mistake would otherwise appear only on a user's phone.
import { existsSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { parseEnv } from 'node:util'

const URL_SETTING_NAMES = ['API_URL', 'PRIVACY_POLICY_URL', 'TERMS_URL']

const isProductionUrl = value => {
	const url = URL.parse(value)
	return url?.protocol === 'https:' && !url.hostname.endsWith('.example')
}

const settingsPath = path.resolve(import.meta.dirname, '..', process.env.ENVFILE || '.env')
const settings = existsSync(settingsPath) ? parseEnv(readFileSync(settingsPath, 'utf8')) : {}
const invalidNames = URL_SETTING_NAMES.filter(name => !isProductionUrl(settings[name]))

if (invalidNames.length > 0) {
	console.error(`error: A release build needs a real https URL for ${invalidNames.join(', ')} in ${settingsPath}.`)
	process.exitCode = 1
}
