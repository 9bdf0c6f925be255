import { mapValues } from 'es-toolkit/object'
import { strToU8, zipSync } from 'fflate'
import { expect, vi } from 'vitest'

export const FILM_HEADER = 'Date,Name,Year,Letterboxd URI'
export const RATINGS_HEADER = `${FILM_HEADER},Rating`
export const DIARY_HEADER = `${RATINGS_HEADER},Rewatch,Tags,Watched Date`

export const createCsv = (...lines) => lines.map(line => `${line}\r\n`).join('')

export const createZip = files => Buffer.from(zipSync(mapValues(files, content => strToU8(content))))

/** The catalogue for EXPORT_FILES. */
export const EXPORT_TITLES = [
	{ titleEn: 'The Land', titleAr: 'الأرض', year: 1970 },
	{ titleEn: 'Alexandria - Why?', titleAr: 'إسكندرية ليه؟', year: 1979 },
	{ titleEn: 'Caramel', titleAr: 'سكر بنات', year: 2007 },
	{ titleEn: 'West Beirut', titleAr: 'بيروت الغربية', year: 1998 },
	{ titleEn: '678', year: 2010 },
	{ titleEn: 'Omar', titleAr: 'عمر', year: 2013 }
]

/** An export with three favourites (one watched, one only liked, one only in a list) and one unknown film. */
export const EXPORT_FILES = {
	'watched.csv': createCsv(
		FILM_HEADER,
		'2024-05-20,The Land,1969,https://boxd.it/a',
		'2024-05-20,Alexandria\u00a0– Why?,1979,https://boxd.it/b',
		'2024-05-20,678,2010,https://boxd.it/e',
		'2024-05-20,The Lost Reel,1964,https://boxd.it/z'
	),
	'ratings.csv': createCsv(
		RATINGS_HEADER,
		'2024-05-21,The Land,1969,https://boxd.it/a,4.5',
		'2024-05-21,The Lost Reel,1964,https://boxd.it/z,3'
	),
	'diary.csv': createCsv(
		DIARY_HEADER,
		'2024-05-22,The Land,1969,https://boxd.it/d1,4,Yes,,2023-12-31',
		'2024-05-23,The Land,1969,https://boxd.it/d2,3,,,2019-07-02'
	),
	'watchlist.csv': createCsv(FILM_HEADER, '2024-05-19,678,2010,https://boxd.it/e'),
	'likes/films.csv': createCsv(FILM_HEADER, '2024-05-20,Caramel,2007,https://boxd.it/c'),
	'likes/reviews.csv': createCsv('Date,Content'),
	'profile.csv': createCsv(
		'Date Joined,Username,Email Address,Bio,Favorite Films',
		'2020-01-05,viewer,private@example.com,"Two\nlines","https://boxd.it/a, https://boxd.it/c, https://boxd.it/d"'
	),
	'lists/watched-twice.csv': createCsv(
		'Letterboxd list export v7',
		'Date,Name,Tags,URL,Description',
		'2024-01-01,Watched twice,,https://boxd.it/l1,',
		'',
		'Position,Name,Year,URL,Description',
		'1,West Beirut,1998,https://boxd.it/d,',
		'2,Omar,2013,https://boxd.it/f,'
	),
	'deleted/diary.csv': createCsv(DIARY_HEADER, '2024-01-01,Omar,2013,https://boxd.it/d3,1,,,2024-01-01')
}

export const EXPORT_COUNTS = { watched: 3, ratings: 1, watchlist: 1, likes: 1, favourites: 3, unmatched: 1 }

/** Posts `files`, an object of contents by file name, to POST /imports. */
export function uploadFiles(client, files) {
	const form = new FormData()
	for (const [name, content] of Object.entries(files)) form.append('files', new Blob([content]), name)
	return client.post('/imports', form)
}

export function waitForImport(client, importId) {
	const getEndedJob = async () => {
		const { body: job } = await client.get(`/imports/${importId}`)
		return ['done', 'failed'].includes(job.state) && job
	}
	return vi.waitUntil(getEndedJob, { timeout: 60_000 })
}

/** Uploads `files` and resolves with the finished job. */
export async function importFiles(client, files) {
	const { status, body } = await uploadFiles(client, files)
	expect(status, body.message).toBe(200)
	return waitForImport(client, body.id)
}

/** Chooses a ZIP of `files` on the import screen. */
export async function chooseExportFile({ page, t }, files) {
	const fileChooser = page.waitForEvent('filechooser')
	await page.getByRole('button', { name: t('letterboxd:chooseFiles') }).click()
	await (await fileChooser).setFiles({ name: 'export.zip', mimeType: 'application/zip', buffer: createZip(files) })
}
