import { isWebUrl } from '@sahra/contract'
import Config from 'react-native-config'
import { z } from 'zod'

const INVALID_URL_MESSAGE = 'must be an http or https URL'

/** `z.url()` relies on the URL constructor, which accepts any string in React Native. */
const urlSchema = z.string(INVALID_URL_MESSAGE).refine(isWebUrl, INVALID_URL_MESSAGE)

const buildSettingsSchema = z.object({
	API_URL: urlSchema,
	PRIVACY_POLICY_URL: urlSchema,
	TERMS_URL: urlSchema,
	SENTRY_DSN: z.preprocess(value => value || undefined, urlSchema.optional())
})

/** Returns the values that the native build copied from app/.env. Throws an error that names each invalid one. */
export const readBuildSettings = (): z.infer<typeof buildSettingsSchema> => {
	const result = buildSettingsSchema.safeParse(Config)
	if (result.success) return result.data
	const problems = result.error.issues.map(issue => `${issue.path.join('.')} ${issue.message}`)
	throw new Error(`Invalid build settings: ${problems.join('; ')}. Correct app/.env and rebuild the native app.`)
}
