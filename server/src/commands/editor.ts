import { emailSchema } from '@sahra/contract'
import { setEditorRole } from '../console/editor-role.ts'
import { assertDatabaseMigrated, runWithDatabase } from '../database/data-source.ts'
import { runEntryPoint, StartupError } from '../platform/startup-error.ts'
import { databaseSettingsSchema, parseEnvironment } from '../settings/settings.ts'

const USAGE = 'Usage: npm run editor -- grant|revoke EMAIL'

await runEntryPoint(async () => {
	const commandArguments = process.argv.slice(2)
	const [action, address] = commandArguments
	if (commandArguments.length !== 2 || (action !== 'grant' && action !== 'revoke')) throw new StartupError(USAGE)
	const { data: email } = emailSchema.safeParse(address)
	if (!email) throw new StartupError(`EMAIL "${address}" is not an e-mail address. ${USAGE}`)

	const { DATABASE_URL } = parseEnvironment(databaseSettingsSchema, process.env)
	const isChanged = await runWithDatabase(DATABASE_URL, async dataSource => {
		await assertDatabaseMigrated(dataSource)
		return setEditorRole(dataSource, action, email)
	})
	if (action === 'revoke' && !isChanged) throw new StartupError(`${email} is not an editor.`)
	console.log(action === 'grant' ? `${email} can sign in at /console.` : `${email} is no longer an editor.`)
})
