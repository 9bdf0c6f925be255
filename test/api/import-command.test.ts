import { execFile } from 'node:child_process'
import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { afterAll, expect, test } from 'vitest'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const directory = await mkdtemp(path.join(tmpdir(), 'sahra-import-'))
afterAll(() => rm(directory, { recursive: true }))

async function runImportCommand(kind, content) {
	const filePath = path.join(directory, `${kind}.csv`)
	await writeFile(filePath, content)
	const options = { env: { ...process.env, DATABASE_URL: server.databaseUrl } }
	return new Promise(resolve =>
		execFile('npm', ['run', '--silent', 'import', '--', kind, filePath], options, (error, stdout, stderr) =>
			resolve({ exitCode: error?.code ?? 0, stdout, stderr })
		)
	)
}

test('prints progress, each bad row and a summary', async () => {
	const result = await runImportCommand('titles', 'externalId,type,titleEn,year\nt1,movie,Theeb,2014\nt2,movie,X,n/a\n')
	expect(result).toEqual({
		exitCode: 0,
		stdout: 'Checked 2 of 2 rows\nImported: 1 new, 0 changed, 0 unchanged, 1 bad.\n',
		stderr: 'Skipped line 3, year: "n/a" is not a number.\n'
	})
})

test('a running server serves the imported rows', async () => {
	const client = await server.createClient()
	await server.fixtures.createTitle({ externalId: 'wadjda' })
	await runImportCommand('showtimes', 'externalId,country,city,cinemaName,status\nwadjda,SA,Riyadh,Palm,now\n')
	await expect.poll(async () => (await client.get('/cinemas')).body.items).toHaveLength(1)
})

test('an unreadable file exits with one line that names the cause', async () => {
	const result = await runImportCommand('critics', Buffer.from('id,nameAr\nc1,\xd3\xe5\xd1\xc9\n', 'latin1'))
	expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringMatching(/^.*Windows-1256.*\n$/) })
})
