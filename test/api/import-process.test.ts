import { beforeEach, describe, expect, test } from 'vitest'
import { MAX_IN_PROCESS_IMPORT_BYTES } from '../../server/src/importer/import-runner.ts'
import { createEditor, createFileBody } from '../support/console-api.ts'
import { createFeedHelpers, formatOffersFeed } from '../support/feeds.ts'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const { createSource, createTitles, deleteListings, listOffers } = createFeedHelpers(server)
await createTitles(2)

const BLANK_LINES = `${' '.repeat(1023)}\n`.repeat(MAX_IN_PROCESS_IMPORT_BYTES / 1024)

beforeEach(deleteListings)

describe('a file that is imported in a child process', { timeout: 120_000 }, () => {
	test('records the counts of a feed', async () => {
		const source = await (await createSource()).runFeed(formatOffersFeed(['t1', 't2']) + BLANK_LINES)
		expect(source).toMatchObject({ lastError: null, lastResult: { newCount: 2 } })
	})

	test('fails with the same error as a small file', async () => {
		const { runFeed } = await createSource()
		const content = 'serviceId,webUrl\nnetflix,https://tv.example/1\n'
		const { lastError: expectedError } = await runFeed(content)
		expect((await runFeed(content + BLANK_LINES)).lastError).toMatchObject(expectedError)
	})

	test('stores the rows of an upload', async () => {
		const editor = await createEditor(server)
		const content = `externalId,country,serviceId,webUrl\nt1,JO,netflix,https://tv.example/1\n${BLANK_LINES}`
		await editor.post('imports?kind=offers&mode=apply', createFileBody(content, 'offers.csv'))
		expect(await listOffers()).toMatchObject([{ externalId: 't1', country: 'JO' }])
	})
})
