import { createPrivateKey, X509Certificate } from 'node:crypto'
import { attempt } from 'es-toolkit/util'
import { z } from 'zod'

/** Accepts line breaks written as `\n`, as in a Google service account file. */
const createPrivateKeySchema = (keyType: 'ec' | 'rsa'): z.ZodString =>
	z
		.string()
		.overwrite(pem => pem.replaceAll('\\n', '\n'))
		.refine(
			pem => attempt(() => createPrivateKey(pem))[1]?.asymmetricKeyType === keyType,
			`must be an ${keyType.toUpperCase()} private key in PEM format`
		)

const certificateSchema = z
	.string()
	.refine(
		base64 => attempt(() => new X509Certificate(Buffer.from(base64, 'base64')))[1] !== null,
		'must be a base64-encoded certificate'
	)

export const appStoreSettingsSchema = z.object({
	APP_STORE_BUNDLE_ID: z.string(),
	APP_STORE_APP_ID: z.string().regex(/^\d+$/, 'must be the numeric Apple ID of the app'),
	APP_STORE_ISSUER_ID: z.string(),
	APP_STORE_KEY_ID: z.string(),
	APP_STORE_PRIVATE_KEY: createPrivateKeySchema('ec'),
	APP_STORE_ROOT_CERTIFICATE: certificateSchema
})
export type AppStoreSettings = z.infer<typeof appStoreSettingsSchema>

export const googlePlaySettingsSchema = z.object({
	GOOGLE_PLAY_PACKAGE_NAME: z.string(),
	GOOGLE_PLAY_CLIENT_EMAIL: z.email('must be an e-mail address'),
	GOOGLE_PLAY_PRIVATE_KEY: createPrivateKeySchema('rsa'),
	/** The service account as which Pub/Sub authenticates its push requests. */
	GOOGLE_PLAY_PUSH_EMAIL: z.email('must be an e-mail address')
})
export type GooglePlaySettings = z.infer<typeof googlePlaySettingsSchema>

export const appleSignInSettingsSchema = z.object({
	APPLE_SIGN_IN_BUNDLE_ID: z.string(),
	APPLE_SIGN_IN_TEAM_ID: z.string(),
	APPLE_SIGN_IN_KEY_ID: z.string(),
	APPLE_SIGN_IN_PRIVATE_KEY: createPrivateKeySchema('ec')
})
export type AppleSignInSettings = z.infer<typeof appleSignInSettingsSchema>

/** Settings of the app stores, Sign in with Apple and the SMS gateway. Each group is optional as a whole. */
export const vendorSettingsShape = {
	...appStoreSettingsSchema.partial().shape,
	...googlePlaySettingsSchema.partial().shape,
	...appleSignInSettingsSchema.partial().shape,
	APPLE_ID_URL: z
		.url({ protocol: /^https?$/, error: 'must be an https:// address' })
		.default('https://appleid.apple.com'),
	/** The recipient of text messages. `{number}` is replaced with the E.164 number without its plus sign. */
	SMS_GATEWAY_ADDRESS: z
		.string()
		.regex(/^[\w.+-]*\{number\}[\w.+-]*@[\w.-]+$/, 'must have the form {number}@sms.example.com')
		.optional()
}

/** A refinement of the settings schema that reports each missing variable of a partly set group. */
export const requireCompleteVendorGroups = (settings: Record<string, unknown>, context: z.RefinementCtx): void => {
	for (const group of [appStoreSettingsSchema, googlePlaySettingsSchema, appleSignInSettingsSchema]) {
		const names = Object.keys(group.shape)
		const missingNames = names.filter(name => settings[name] === undefined)
		if (missingNames.length === names.length) continue
		for (const name of missingNames) context.addIssue({ code: 'custom', path: [name] })
	}
}
