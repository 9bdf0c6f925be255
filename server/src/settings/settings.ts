import { z } from 'zod'
import { StartupError } from '../platform/startup-error.ts'
import { requireCompleteVendorGroups, vendorSettingsShape } from './vendor-settings.ts'

export const SETTINGS = Symbol('Settings')

const proxyRangeSchema = z.union([z.enum(['loopback', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])

/** A /0 range would let every client choose its own address. */
const isProxyRange = (text: string): boolean => proxyRangeSchema.safeParse(text).success && !text.endsWith('/0')

export const databaseSettingsSchema = z.object({
	DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' })
})

export const settingsSchema = databaseSettingsSchema
	.extend({
		AUTH_SECRET: z.string().min(32, 'must have at least 32 characters'),
		PUBLIC_URL: z
			.url({ protocol: /^https?$/, error: 'must be an https:// address' })
			.overwrite(url => url.replace(/\/$/, '')),
		SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }),
		MAIL_FROM: z.string().includes('@', 'must contain an e-mail address'),
		HOST: z.string().default('127.0.0.1'),
		PORT: z.coerce.number().int().min(0).max(65535).default(3000),
		/** Comma-separated addresses or CIDR ranges of the reverse proxies whose X-Forwarded-For is trusted. */
		TRUSTED_PROXIES: z
			.string()
			.default('loopback')
			.transform(text => text.split(',').map(item => item.trim()))
			.refine(items => items.every(isProxyRange), 'must list IP addresses, CIDR ranges, loopback or uniquelocal'),
		LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
		/** The built console. Defaults to console/dist. */
		CONSOLE_DIRECTORY: z.string().optional(),
		...vendorSettingsShape
	})
	.superRefine(requireCompleteVendorGroups)
export type Settings = z.infer<typeof settingsSchema>

/** Validates `environment` against `schema`. An empty variable counts as unset. Errors never include values. */
export const parseEnvironment = <Output>(
	schema: z.ZodType<Output>,
	environment: Record<string, string | undefined>
): Output => {
	const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value))
	const result = schema.safeParse(variables)
	if (result.success) return result.data
	const problems = result.error.issues.map(issue => {
		const name = String(issue.path[0])
		return `${name} ${name in variables ? issue.message : 'is not set'}`
	})
	throw new StartupError(`Invalid settings: ${problems.join('; ')}`)
}
