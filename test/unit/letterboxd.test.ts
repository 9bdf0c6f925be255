import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { foldName, TitleMatcher } from '../../server/src/letterboxd/matching/title-matcher.ts'
import { groupRowsByFilm } from '../../server/src/letterboxd/parsing/group-rows.ts'
import { unpackUpload } from '../../server/src/letterboxd/upload/unpack-upload.ts'
import { createZip, EXPORT_FILES } from '../support/letterboxd-export.ts'
import { createIndexedCatalogue } from '../support/search-titles.ts'

const createMatcher = titles => createIndexedCatalogue(TitleMatcher, titles).index
const findTitle = (titles, name, year = 2000) =>
	createMatcher(titles).findTitle({ foldedName: foldName(name), year, namesakeYears: [] })
const createNamesakes = years => years.map(year => ({ titleEn: 'Home', year }))

describe('title matching', () => {
	test.for([
		['Ocean’s Éleven', { titleEn: "Ocean's Eleven" }],
		['8½', { titleEn: '8 1/2' }],
		['الارض', { titleAr: 'الأرض' }],
		['Chaos', { titleEn: 'Capernaum', aliases: ['Chaos'] }],
		['$', { titleEn: '$' }]
	])('matches %s', ([name, title]) => {
		expect(findTitle([{ titleEn: '?' }, title], name)).toMatchObject(title)
	})

	test.for([
		['the same year over an adjacent one', [2001, 2000], 2000],
		['a unique adjacent year', [2001, 1990], 2001],
		['nothing between two adjacent years', [1999, 2001], undefined],
		['nothing between two titles of the same year', [2000, 2000], undefined],
		['nothing two years away', [2002], undefined],
		['no title without a year', [null], undefined]
	])('selects %s', ([, titleYears, expectedYear]) => {
		expect(findTitle(createNamesakes(titleYears), 'Home')?.year).toBe(expectedYear)
	})

	test('ignores a removed duplicate', () => {
		expect(findTitle([{ titleEn: 'Home', isRemoved: true }, { titleEn: 'Home' }], 'Home').isRemoved).toBe(false)
	})

	test('never assigns two films of an export to one title', async () => {
		const years = fc.array(fc.integer({ min: 2000, max: 2005 }), { maxLength: 4 })
		const property = fc.asyncProperty(years, years, async (titleYears, filmYears) => {
			const matcher = createMatcher(createNamesakes(titleYears))
			const films = await groupRowsByFilm(filmYears.map((year, index) => ({ name: 'Home', year, uri: `/${index}` })))
			const titles = films.map(film => matcher.findTitle(film)).filter(Boolean)
			expect(new Set(titles).size).toBe(titles.length)
		})
		await fc.assert(property, { seed: 4, numRuns: 300 })
	})
})

test('only the favourites of profile.csv are passed on for storage', async () => {
	const { files, favouriteUris } = await unpackUpload([{ fileName: 'export.zip', content: createZip(EXPORT_FILES) }])
	expect(favouriteUris).toEqual(['https://boxd.it/a', 'https://boxd.it/c', 'https://boxd.it/d'])
	expect(files.filter(file => file.content.includes('private@example.com'))).toEqual([])
})
