import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { SearchIndex } from '../../server/src/search/search-index.ts'
import { createIndexedCatalogue } from '../support/search-titles.ts'

const createCatalogue = titles => createIndexedCatalogue(SearchIndex, titles)
const searchTitles = (index, text, filter = {}) => index.searchTitles(text, filter, { limit: 20 }).map(hit => hit.title)
const searchNames = (index, text) => searchTitles(index, text).map(title => title.titleAr || title.titleEn)

describe('matching', () => {
	const { index } = createCatalogue([
		...[
			'عسل أسود',
			'شهر عسل',
			'الزوجة الثانية',
			'عبد الله النديم',
			'اللص والكلاب',
			'ساعة ونص',
			'قلب الليل',
			'حبيبي دائمًا',
			'الشقة من حق الزوجة',
			'خلي بالك من زوزو',
			'زنزانة 7',
			'رحلة العمر',
			'الكيف'
		].map(titleAr => ({ titleAr })),
		...['Amélie', 'The Godfather', 'Spider-Man', 'Inception', 'The Lord of the Rings'].map(titleEn => ({ titleEn })),
		{ titleEn: 'Capernaum', aliases: ['Chaos'], directors: ['Nadine Labaki'] },
		{ titleAr: 'دعاء الكروان', cast: ['فاتن حمامة'] }
	])

	test.for([
		['casual spelling', 'الزوجه الثانيه', 'الزوجة الثانية'],
		['no article', 'زوجة ثانية', 'الزوجة الثانية'],
		['an added article', 'العسل الأسود', 'عسل أسود'],
		['no English article', 'godfather', 'The Godfather'],
		['joined words', 'عبدالله', 'عبد الله النديم'],
		['split words', 'اللص و الكلاب', 'اللص والكلاب'],
		['joined Latin words', 'spiderman', 'Spider-Man'],
		['a word after "و"', 'كلاب', 'اللص والكلاب'],
		['a substituted letter', 'عسل أشود', 'عسل أسود'],
		['a typo in the article', 'قلب ابليل', 'قلب الليل'],
		['transposed letters', 'incpetion', 'Inception'],
		['an unfinished word', 'الشقة من ح', 'الشقة من حق الزوجة'],
		['the article and one letter', 'الش', 'الشقة من حق الزوجة'],
		['some words in another order', 'rings lord', 'The Lord of the Rings'],
		['Arabic-Indic digits', 'زنزانة ٧', 'زنزانة 7'],
		['no accent', 'amelie', 'Amélie'],
		['an alias', 'chaos', 'Capernaum'],
		['a director', 'labaki', 'Capernaum'],
		['a leading type word', 'فيلم الكيف', 'الكيف'],
		['Arabizi', '3asal eswed', 'عسل أسود'],
		['Arabizi with a glottal stop', 'el sha2a men 7a2 el zoga', 'الشقة من حق الزوجة'],
		['Arabizi with a silent qaf', 'alb el leil', 'قلب الليل'],
		['Arabizi with a pronounced ta marbuta', 're7let el 3omr', 'رحلة العمر'],
		['Arabizi with nunation', '7abibi da2eman', 'حبيبي دائمًا'],
		['Arabizi with an apostrophe for a dot', "7'ali balak men zozo", 'خلي بالك من زوزو'],
		['unfinished Arabizi', '5ali balak', 'خلي بالك من زوزو'],
		['formal transliteration', 'az-zawjah ath-thaniyah', 'الزوجة الثانية'],
		['a transliterated actor', 'faten hamama', 'دعاء الكروان'],
		['an English name in Arabic letters', 'سبايدر مان', 'Spider-Man']
	])('%s: %s finds %s', ([, text, expectedName]) => {
		expect(searchNames(index, text)[0]).toBe(expectedName)
	})

	test.for(['qwxz vvkp', 'ضضضض', '!!!'])('%s finds nothing', text => {
		expect(searchNames(index, text)).toEqual([])
	})
})

describe('ranking', () => {
	test('orders an exact name, a prefix, a contained word and a typo', () => {
		const names = ['Dream', 'Dream Away', 'Wild Dream', 'Dread']
		const { index } = createCatalogue(names.toReversed().map(titleEn => ({ titleEn })))
		expect(searchNames(index, 'dream')).toEqual(names)
	})

	test('puts the reviewed one of two namesakes first', () => {
		const reviewedTitle = { titleEn: 'Dune', appRating: 8, scores: [{ criticId: '1', score: 8 }] }
		const { index } = createCatalogue([{ titleEn: 'Dune' }, reviewedTitle])
		expect(searchTitles(index, 'dune')[0]).toMatchObject(reviewedTitle)
	})

	test('selects a namesake by a trailing year', () => {
		const { index } = createCatalogue([1984, 2021].map(year => ({ titleEn: 'Dune', year })))
		expect(searchTitles(index, 'dune 1984')).toMatchObject([{ year: 1984 }])
	})

	test('pages through title, person and sound matches in the order of one long page', () => {
		const { index } = createCatalogue([{ titleAr: 'عمر' }, { titleEn: 'Drive', cast: ['Omar'] }, { titleEn: 'Omar' }])
		const hits = []
		for (let pageNumber = 0; pageNumber < 4; pageNumber++) {
			hits.push(...index.searchTitles('omar', {}, { after: hits.at(-1), limit: 1 }))
		}
		expect(hits.map(hit => hit.titleId)).toEqual(['3', '2', '1'])
	})

	test('applies the filter before it limits the candidates', () => {
		const films = Array.from({ length: 500 }, (_value, number) => ({ titleEn: `Night ${number}` }))
		const { index } = createCatalogue([...films, { titleEn: 'A Very Long Night', type: 'series' }])
		expect(searchTitles(index, 'night', { type: 'series' })).toHaveLength(1)
	})
})

test('a renamed title is found by its new name only', () => {
	const { index, titles, saveTitle } = createCatalogue([{ titleEn: 'Working Name' }])
	saveTitle({ ...titles[0], titleEn: 'Final Cut' })
	expect([searchNames(index, 'working name'), searchNames(index, 'final cut')]).toEqual([[], ['Final Cut']])
})

describe('properties', () => {
	const letter = fc.constantFrom(...'بتجحدرسشصطعفقكمن')
	const word = fc.string({ unit: letter, minLength: 3, maxLength: 7 })
	const name = fc.array(word, { minLength: 2, maxLength: 4 }).map(words => words.join(' '))
	const assertProperty = property => fc.assert(property, { seed: 3, numRuns: 100 })

	test('a name is found after any one substitution', () => {
		assertProperty(
			fc.property(fc.array(name, { minLength: 1 }), fc.nat(), letter, (names, position, typedLetter) => {
				const { index } = createCatalogue(names.map(titleAr => ({ titleAr })))
				const text = [...names[0]].with(position % names[0].length, typedLetter).join('')
				expect(searchNames(index, text)).toContain(names[0])
			})
		)
	})

	test('browsing page by page lists every title once, newest first', () => {
		const years = fc.array(fc.integer({ min: 1990, max: 1995 }), { maxLength: 60, size: 'max' })
		assertProperty(
			fc.property(years, fc.integer({ min: 1, max: 7 }), (titleYears, limit) => {
				const { index, titles } = createCatalogue(titleYears.map(year => ({ titleEn: 'Film', year })))
				const hits = []
				for (let pageNumber = 0; pageNumber <= titles.length / limit; pageNumber++) {
					hits.push(...index.browseTitles({ type: 'movie' }, { after: hits.at(-1), limit }))
				}
				expect(hits.map(hit => hit.title)).toEqual(titles.toSorted((first, second) => second.year - first.year))
			})
		)
	})
})
