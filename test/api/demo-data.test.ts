import { expect, test } from 'vitest'
import { createTestLogins, loadDemoCatalogue } from '../../dev/demo/load-demo-data.ts'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
await loadDemoCatalogue(server.dataSource)
await createTestLogins(server.dataSource)

test('gives three logins four favourites each', async () => {
	expect(await server.dataSource.query('SELECT 1 FROM library_entries WHERE favourite')).toHaveLength(12)
})
