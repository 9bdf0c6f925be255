import { describe, expect, test } from 'vitest'
import { STALE_FEED_AGE_MS } from '../../server/src/console/dashboard/dashboard.service.ts'
import { createEditor } from '../support/console-api.ts'
import { createStreamingTitles } from '../support/journeys.ts'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const { fixtures } = server
const editor = await createEditor(server)

const getDashboard = async () => (await editor.get('dashboard')).body

describe('the dashboard', () => {
	test('counts journey candidates per mood and country', async () => {
		await createStreamingTitles(fixtures, 2, { tone: ['tense'] }, { country: 'OM' })
		const { candidateCounts } = await getDashboard()
		expect(candidateCounts.filter(cell => cell.count > 0)).toEqual([{ mood: 'thrill', country: 'OM', count: 2 }])
	})

	test('lists enabled feeds that failed, are overdue or have never run', async () => {
		const now = new Date()
		const sources = {
			current: { lastSuccessAt: now },
			disabled: { isEnabled: false },
			failed: { lastSuccessAt: now, lastError: { code: 'empty_file', message: { ar: '', en: '' } } },
			new: {},
			overdue: { lastSuccessAt: new Date(now - STALE_FEED_AGE_MS - 1) }
		}
		for (const [name, values] of Object.entries(sources)) {
			await fixtures.insertRow('feed_sources', {
				name,
				kind: 'offers',
				country: 'SA',
				url: server.url,
				lastScheduledOn: now.toISOString(),
				...values
			})
		}
		expect((await getDashboard()).staleFeeds.map(feed => feed.name)).toEqual(['failed', 'new', 'overdue'])
	})

	test('ranks unmatched Letterboxd films by their number of users', async () => {
		for (const name of ['Aftersun', 'Yi Yi', 'Yi Yi']) {
			const { id: userId } = await fixtures.createUser()
			await fixtures.insertRow('letterboxd_unmatched_items', {
				userId,
				filmKey: name,
				name,
				foldedName: name.toLowerCase(),
				year: 2000
			})
		}
		expect((await getDashboard()).unmatchedFilms).toMatchObject([
			{ name: 'Yi Yi', userCount: 2 },
			{ name: 'Aftersun', userCount: 1 }
		])
	})

	test('counts a title as untranslated when a name or a synopsis has one language', async () => {
		const { untranslatedTitles } = (await getDashboard()).taskCounts
		await fixtures.createTitle({ titleAr: '', titleEn: 'One name' })
		await fixtures.createTitle({ titleAr: 'قصة واحدة', titleEn: 'One synopsis', synopsisEn: 'Only in English.' })
		await fixtures.createTitle({ titleAr: 'مكتمل', titleEn: 'Complete' })
		expect((await getDashboard()).taskCounts.untranslatedTitles).toBe(untranslatedTitles + 2)
	})
})

describe('likely duplicates', () => {
	test('include a title added after the previous request', async () => {
		const first = await fixtures.createTitle({ titleEn: 'Capernaum' })
		await editor.listRecords('duplicates')
		const second = await fixtures.createTitle({ titleEn: 'Capernaüm' })
		expect(await editor.listRecords('duplicates', { q: 'Capernaum' })).toMatchObject([
			{ survivorId: first.id, duplicateId: second.id }
		])
	})

	test('exclude a pair that an editor marked as distinct', async () => {
		const [first, second] = [
			await fixtures.createTitle({ titleEn: 'Omar' }),
			await fixtures.createTitle({ titleEn: 'Omar' })
		]
		await editor.post('duplicates/dismiss', { survivorId: second.id, duplicateId: first.id })
		expect(await editor.listRecords('duplicates', { q: 'Omar' })).toEqual([])
	})
})
