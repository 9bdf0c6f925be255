import { once } from 'node:events'
import { createServer } from 'node:http'
import { MAX_IMAGE_BYTES } from '@sahra/contract'
import sharp from 'sharp'
import { afterAll, afterEach, describe, expect, test } from 'vitest'
import writeExcelFile from 'write-excel-file/node'
import { UNREFERENCED_IMAGE_TTL_MS } from '../../server/src/console/images/images.service.ts'
import { JobsService } from '../../server/src/jobs/jobs.service.ts'
import { createEditor, createFileBody, createImage } from '../support/console-api.ts'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const editor = await createEditor(server)
afterEach(server.clock.resetTime)

describe('images', () => {
	const uploadImage = (content, kind = 'poster') => editor.post(`images/${kind}`, createFileBody(content, 'image.png'))
	const fetchImage = (url, baseUrl = server.url) => fetch(baseUrl + new URL(url).pathname)

	test.for([
		{ kind: 'poster', width: 600, height: 900 },
		{ kind: 'avatar', width: 320, height: 320 }
	])('an uploaded $kind is resized to $width x $height', async ({ kind, ...size }) => {
		const response = await fetchImage((await uploadImage(await createImage(), kind)).body.url)
		expect(await sharp(await response.arrayBuffer()).metadata()).toMatchObject({ format: 'jpeg', ...size })
	})

	test('another server process serves the image publicly, cross-origin and immutable', async () => {
		const { body } = await uploadImage(await createImage())
		const secondInstance = await server.startInstance()
		const { headers } = await fetchImage(body.url, secondInstance.url)
		expect(Object.fromEntries(headers)).toMatchObject({
			'content-type': 'image/jpeg',
			'cache-control': 'public, max-age=31536000, immutable',
			'cross-origin-resource-policy': 'cross-origin',
			'access-control-allow-origin': '*'
		})
	})

	test.for(['', 'plain text', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'])(
		'the content "%s" is refused',
		async content => {
			expect((await uploadImage(content)).status).toBe(422)
		}
	)

	test('a file over the limit is refused', async () => {
		expect((await uploadImage(Buffer.alloc(MAX_IMAGE_BYTES + 1))).status).toBe(413)
	})

	test('the cleanup deletes only old uploads that no record references', async () => {
		const urls = []
		for (const color of ['red', 'green', 'blue']) urls.push((await uploadImage(await createImage(color))).body.url)
		await server.fixtures.createTitle({ posterUrl: urls[0] })
		await server.fixtures.createCritic({ avatarUrl: urls[1] })
		const listStatusesAfterCleanup = async () => {
			await server.app.get(JobsService).runCleanups()
			return Promise.all(urls.map(async url => (await fetchImage(url)).status))
		}
		expect(await listStatusesAfterCleanup()).toEqual([200, 200, 200])
		server.clock.advanceTime(UNREFERENCED_IMAGE_TTL_MS + 1)
		expect(await listStatusesAfterCleanup()).toEqual([200, 200, 404])
	})
})

describe('file imports', () => {
	const HEADER = 'externalId,type,titleAr,year'
	const importTitles = (mode, content, fileName?) =>
		editor.post(`imports?kind=titles&mode=${mode}`, createFileBody(content, fileName))
	const listArabicNames = async externalId =>
		(await editor.listRecords('titles', { q: externalId })).map(title => title.titleAr)

	test('a dry run lists new, changed and bad rows', async () => {
		await server.fixtures.createTitle({ externalId: 'stored' })
		const { body } = await importTitles(
			'dry-run',
			`${HEADER}\nnew,movie,جديد,2020\nstored,movie,معدّل,2000\nbad,movie,خطأ,soon`
		)
		expect(body).toMatchObject({
			newRows: [{ line: 2 }],
			changedRows: [{ line: 3, columns: ['titleAr'] }],
			badRows: [{ line: 4, column: 'year' }]
		})
	})

	test('a dry run writes nothing', async () => {
		await importTitles('dry-run', `${HEADER}\ndry-1,movie,تجربة,2020`)
		expect(await listArabicNames('dry-1')).toEqual([])
	})

	test('a UTF-8 CSV with semicolons, as Arabic Excel saves it, is imported', async () => {
		await importTitles('apply', '\uFEFFexternalId;type;titleAr;year\r\ncsv-1;فيلم;الكيت كات;١٩٩١\r\n')
		expect(await listArabicNames('csv-1')).toEqual(['الكيت كات'])
	})

	test('an XLSX file is imported', async () => {
		const workbook = await writeExcelFile([HEADER.split(','), ['xlsx-1', 'movie', 'دعاء الكروان', 1959]]).toBuffer()
		await importTitles('apply', workbook, 'titles.xlsx')
		expect(await listArabicNames('xlsx-1')).toEqual(['دعاء الكروان'])
	})

	test('a Windows-1256 CSV is refused with a message that names the encoding to use', async () => {
		const content = Buffer.from(`${HEADER}\r\nansi-1,movie,\xD0\xED\xC8,2014\r\n`, 'latin1')
		expect(await importTitles('apply', content)).toMatchObject({
			status: 422,
			body: { message: expect.stringContaining('UTF-8') }
		})
	})

	test('an applied file is audited under its Arabic name', async () => {
		await importTitles('apply', `${HEADER}\naudit-1,movie,الحريف,1983`, 'أفلام.csv')
		expect((await editor.listRecords('audit-entries'))[0]).toMatchObject({
			action: 'import',
			labelAr: 'أفلام.csv',
			changes: [{ field: 'newCount', after: 1 }]
		})
	})
})

describe('feed sources', async () => {
	const feedServer = createServer((request, response) => {
		response.statusCode = request.url.startsWith('/offers.csv') ? 200 : 404
		response.end('externalId,country,serviceId,webUrl\nfed,SA,netflix,https://stream.example/fed')
	}).listen(0, '127.0.0.1')
	await once(feedServer, 'listening')
	afterAll(() => feedServer.close())

	const createSource = feedPath =>
		editor.createRecord('feed-sources', {
			name: 'Feed',
			kind: 'offers',
			country: 'SA',
			url: `http://127.0.0.1:${feedServer.address().port}${feedPath}`
		})

	test('a run stores its result on the source', async () => {
		await server.fixtures.createTitle({ externalId: 'fed' })
		const { id } = await createSource('/offers.csv')
		await editor.post(`feed-sources/${id}/run`)
		expect(await editor.getRecord('feed-sources', id)).toMatchObject({ lastError: null, lastResult: { newCount: 1 } })
	})

	test('a failed run stores its error on the source', async () => {
		const { id } = await createSource('/missing.csv')
		await editor.post(`feed-sources/${id}/run`)
		expect((await editor.getRecord('feed-sources', id)).lastError.message.en).toContain('404')
	})

	test('the audit log omits the address', async () => {
		await createSource('/offers.csv?key=secret')
		const [entry] = await editor.listRecords('audit-entries')
		expect(entry.changes).toContainEqual({ field: 'url', before: '•••', after: '•••' })
	})
})
