import { stringify } from 'csv-stringify/sync'
import fc from 'fast-check'
import { zipSync } from 'fflate'
import { describe, expect, test } from 'vitest'
import writeXlsxFile from 'write-excel-file/node'
import { readTable, TableError } from '../../server/src/tables/index.ts'

const LAYOUT = {
	columns: ['externalId', 'titleAr', 'year'],
	requiredColumns: ['externalId'],
	aliases: { externalId: ['id'] }
}
const EXPECTED_CELLS = { externalId: 't1', titleAr: 'باب الحديد', year: '1958' }

const readRows = async (content, fileName = 'file.csv') =>
	(await readTable({ fileName, content: Buffer.from(content) }, LAYOUT)).rows

describe('text files', () => {
	test.each([
		['a BOM and CRLF', '\ufeff"externalId",titleAr,year\r\nt1,باب الحديد,1958\r\n'],
		['CR line ends', 'externalId,titleAr,year\rt1,باب الحديد,1958'],
		['a sep= line', 'sep=;\nexternalId;titleAr;year\nt1;باب الحديد;1958'],
		['tabs', 'externalId\tnotes\ttitleAr\tyear\nt1\t\tباب الحديد\t1958'],
		['Arabic semicolons', 'externalId؛titleAr؛year\nt1؛باب الحديد؛1958'],
		['title rows', 'Films, by year\n\nYear,2025\nexternalId,titleAr,year\nt1,باب الحديد,1958'],
		['a loosely spelled header', 'YEAR , Title_Ar,External ID\n1958, "باب الحديد",t1'],
		['an alias beside the real column', 'id,externalId,titleAr,year\n7,t1,باب الحديد,1958'],
		['empty rows and columns', 'externalId,titleAr,year,\n\n  \nt1,باب الحديد,1958,\n,,,\n'],
		['invisible characters', 'externalId,titleAr,year\nt1\0,\u200fباب\u00a0الحديد ,1958'],
		['a JSON array', '[{"externalId":"t1","titleAr":"باب الحديد","year":1958,"extra":{"nested":true}}]']
	])('reads %s', async (_name, content) => {
		expect(await readRows(content)).toMatchObject([{ cells: EXPECTED_CELLS, issue: null }])
	})

	test('line numbers count title rows, empty rows and line breaks inside cells', async () => {
		const rows = await readRows('Films\r\nid,titleAr\r\nt1,"a\r\nb"\r\n\r\nt2,c')
		expect(rows.map(row => row.line)).toEqual([3, 6])
	})

	test.each([
		['not_utf8', Buffer.from('id,titleAr\nt1,\xd3\xe5\xd1\xc9', 'latin1')],
		['not_utf8', Buffer.from('\ufeffid\ttitleAr', 'utf16le')],
		['empty_file', ''],
		['empty_file', '\ufeff\r\n'],
		['missing_columns', 'titleAr,year\nسهرة,2000'],
		['duplicate_column', 'id,year,Year\nt1,1,2'],
		['too_many_columns', `id${',x'.repeat(200)}`],
		['malformed_csv', 'id,titleAr\nt1,"سهرة\nt2,ليلة'],
		['malformed_json', '{"titles":[]}'],
		['malformed_json', '[{"id":{"value":1}}]']
	])('fails with %s (%#)', async (code, content) => {
		await expect(readRows(content)).rejects.toMatchObject({ definition: { status: 422, code } })
	})

	test.each([
		['??? ??????', '"????"'],
		['Omar|???', '"????"'],
		['Ø¨Ø§Ø¨', 'wrong encoding'],
		['ط¨ط§ط¨ ط§ظ„ط­ط¯ظٹط¯', 'wrong encoding']
	])('reports the corrupted text %s', async (text, expectedCause) => {
		const [{ issue }] = await readRows(`id,titleAr\nt1,${text}`)
		expect(issue).toMatchObject({ column: 'titleAr', message: { en: expect.stringContaining(expectedCause) } })
	})

	test.each(['Who Are You???', 'André Øvredal', '«الخط»', '?'])('accepts the text %s', async text => {
		expect(await readRows(`id,titleAr\nt1,${text}`)).toMatchObject([{ cells: { titleAr: text }, issue: null }])
	})

	test('any cell survives a round trip with any delimiter', async () => {
		const cell = fc.string({ unit: fc.constantFrom(...'aس7,;|"\'=\\،'), minLength: 1 })
		const property = fc.asyncProperty(
			fc.array(fc.tuple(cell, cell)),
			fc.constantFrom(',', ';', '\t', '|'),
			async (records, delimiter) => {
				const rows = await readRows(stringify([['id', 'titleAr'], ...records], { delimiter }))
				expect(rows.map(({ cells }) => [cells.externalId, cells.titleAr])).toEqual(records)
			}
		)
		await fc.assert(property, { seed: 1 })
	})

	test('arbitrary bytes give rows or a TableError', async () => {
		const prefix = fc.constantFrom('', 'id,year\n', '[{"id":')
		const property = fc.asyncProperty(prefix, fc.uint8Array({ max: 130 }), async (text, bytes) => {
			const result = await readRows(Buffer.concat([Buffer.from(text), bytes])).catch(error => error)
			return Array.isArray(result) || result instanceof TableError
		})
		await fc.assert(property, { seed: 1 })
	})
})

describe('XLSX files', () => {
	test('reads the sheet that has the columns', async () => {
		const content = await writeXlsxFile([
			{ sheet: 'Notes', data: [['Read me']] },
			{
				sheet: 'أفلام',
				data: [['أفلام مصرية'], [null], ['External ID', 'titleAr', 'year'], ['t1', 'باب الحديد', 1958]]
			}
		]).toBuffer()
		expect(await readRows(content, 'FILMS.XLSX')).toEqual([{ line: 4, cells: EXPECTED_CELLS, issue: null }])
	})

	test('formats date and time cells', async () => {
		const content = await writeXlsxFile([
			['id'],
			[{ value: new Date('2025-02-03'), format: 'dd/mm/yyyy' }],
			[{ value: 19.5 / 24, format: 'hh:mm' }]
		]).toBuffer()
		const rows = await readRows(content, 'file.xlsx')
		expect(rows.map(row => row.cells.externalId)).toEqual(['2025-02-03', '19:30:00'])
	})

	test.each([
		['malformed_xlsx', () => 'not a workbook'],
		['malformed_xlsx', () => zipSync({ 'notes.txt': new Uint8Array(1) })],
		['file_too_large', () => zipSync({ 'xl/sharedStrings.xml': new Uint8Array(49 * 1024 * 1024) }, { level: 1 })]
	])('fails with %s (%#)', async (code, createContent) => {
		await expect(readRows(createContent(), 'file.xlsx')).rejects.toMatchObject({ definition: { code } })
	})
})
