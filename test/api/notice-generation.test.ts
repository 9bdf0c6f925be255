import { beforeEach, describe, expect, test } from 'vitest'
import { createNoticeFixtures, getRiyadhTime, removeBidiControls } from '../support/notifications.ts'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const { createOffer, createShowtime, createTitle, insertRow } = server.fixtures
const { createSubscriber, generateNotices, listNotices } = createNoticeFixtures(server)

const NIGHT = getRiyadhTime(3)
const NOON = getRiyadhTime(12)
const getDate = dayOffset => getRiyadhTime(12, dayOffset).toISODate()

// Rows are created at night, so that the scheduled job cannot process a half-arranged test.
beforeEach(() => server.clock.setTime(NIGHT))

async function createWatchlistTitle(
	client,
	{ watchlistedAt = getRiyadhTime(12, -30).toJSDate(), ...titleValues } = {}
) {
	const title = await createTitle(titleValues)
	await server.fixtures.createLibraryEntry({
		userId: client.user.id,
		titleId: title.id,
		onWatchlist: true,
		watchlistedAt
	})
	return title
}

const createNewOffer = (title, values = {}) => createOffer({ titleId: title.id, addedAt: getDate(0), ...values })
const deleteOffers = title => server.dataSource.query('DELETE FROM offers WHERE title_id = $1', [title.id])

async function generateAndList(client, time = NOON) {
	server.clock.setTime(time)
	await generateNotices()
	return listNotices(client)
}

describe('streaming alerts', () => {
	test('name the title and the service in both languages', async () => {
		const client = await createSubscriber()
		const title = await createWatchlistTitle(client, { titleAr: 'وجدة', titleEn: 'Wadjda' })
		await createNewOffer(title)
		expect(await generateAndList(client)).toMatchObject([
			{
				kind: 'streaming',
				titleId: title.id,
				heading: { ar: 'وجدة', en: 'Wadjda' },
				body: { ar: 'من قائمتك، ومتاح الآن على نتفليكس.', en: 'From your watchlist, now on Netflix.' }
			}
		])
	})

	test('bundle several titles into one notice', async () => {
		const client = await createSubscriber()
		for (const titleEn of ['A', 'B', 'C', 'D']) await createNewOffer(await createWatchlistTitle(client, { titleEn }))
		const notices = await generateAndList(client)
		expect(notices).toMatchObject([{ titleId: null }])
		expect(removeBidiControls(notices[0].body.en)).toBe('A, B, C and more')
	})

	test('announce a title that reaches two services together once', async () => {
		const client = await createSubscriber()
		const title = await createWatchlistTitle(client)
		await createNewOffer(title)
		await createNewOffer(title, { serviceId: 'shahid' })
		expect(await generateAndList(client)).toMatchObject([
			{ body: { en: 'From your watchlist, now on Netflix, Shahid.' } }
		])
	})

	test('are created once when two processes generate at the same time', async () => {
		const secondInstance = await server.startInstance()
		const client = await createSubscriber()
		await createNewOffer(await createWatchlistTitle(client))
		server.clock.setTime(NOON)
		await Promise.all([generateNotices(), generateNotices(secondInstance.app)])
		await secondInstance.stop()
		expect(await listNotices(client)).toHaveLength(1)
	})

	test('are not repeated when a feed drops and restores the offer', async () => {
		const client = await createSubscriber()
		const title = await createWatchlistTitle(client)
		await createNewOffer(title)
		await generateAndList(client)
		await deleteOffers(title)
		await createNewOffer(title)
		expect(await generateAndList(client)).toHaveLength(1)
	})

	test('wait for 09:00 local time', async () => {
		const client = await createSubscriber()
		await createNewOffer(await createWatchlistTitle(client))
		expect(await generateAndList(client, getRiyadhTime(8))).toHaveLength(0)
		expect(await generateAndList(client, getRiyadhTime(9))).toHaveLength(1)
	})

	test('wait for a future addedAt', async () => {
		const client = await createSubscriber()
		await createNewOffer(await createWatchlistTitle(client), { addedAt: getDate(1) })
		expect(await generateAndList(client)).toHaveLength(0)
		expect(await generateAndList(client, getRiyadhTime(12, 1))).toHaveLength(1)
	})

	test.for([
		['has no addedAt', { addedAt: null }],
		['is 20 days old', { addedAt: getDate(-20) }],
		['is in another country', { country: 'EG' }]
	])('skip an offer that %s', async ([, offerValues]) => {
		const client = await createSubscriber()
		await createNewOffer(await createWatchlistTitle(client), offerValues)
		expect(await generateAndList(client)).toEqual([])
	})

	test('skip an offer that was listed minutes before the title was watchlisted', async () => {
		const client = await createSubscriber()
		await createNewOffer(await createWatchlistTitle(client, { watchlistedAt: new Date(Date.now() + 300_000) }))
		expect(await generateAndList(client)).toEqual([])
	})

	test('skip an offer whose addedAt precedes the day the title was watchlisted', async () => {
		const client = await createSubscriber()
		const title = await createWatchlistTitle(client, { watchlistedAt: getRiyadhTime(12, -2).toJSDate() })
		await createNewOffer(title, { addedAt: getDate(-3) })
		expect(await generateAndList(client)).toEqual([])
	})

	test('skip an offer that was withdrawn overnight', async () => {
		const client = await createSubscriber()
		const title = await createWatchlistTitle(client)
		await createNewOffer(title)
		await deleteOffers(title)
		expect(await generateAndList(client)).toEqual([])
	})

	test.for([
		[['netflix'], 1],
		[['shahid'], 0]
	])('about a title’s second service reach a user of %j %i times', async ([serviceIds, expectedCount]) => {
		const client = await createSubscriber({ serviceIds })
		const title = await createWatchlistTitle(client)
		await createOffer({ titleId: title.id, serviceId: 'shahid', addedAt: null })
		await createNewOffer(title, { serviceId: 'netflix' })
		expect(await generateAndList(client)).toHaveLength(expectedCount)
	})

	test.for([
		['a Free user', { tier: 'free' }],
		['an expired subscriber', { tierExpiresAt: getRiyadhTime(6).toJSDate() }]
	])('skip %s', async ([, userValues]) => {
		const client = await createSubscriber(userValues)
		await createNewOffer(await createWatchlistTitle(client))
		expect(await generateAndList(client)).toEqual([])
	})

	test('can be turned off independently of cinema alerts', async () => {
		const client = await createSubscriber()
		await client.put('/notification-prefs', { streamingAlerts: false })
		const title = await createWatchlistTitle(client)
		await createNewOffer(title)
		await createShowtime({ titleId: title.id })
		expect(await generateAndList(client)).toMatchObject([{ kind: 'cinema' }])
	})
})

describe('cinema alerts', () => {
	test('are sent when "coming soon" becomes "now showing"', async () => {
		const client = await createSubscriber({ tier: 'expert' })
		const title = await createWatchlistTitle(client)
		const showtime = await createShowtime({ titleId: title.id, status: 'soon' })
		expect(await generateAndList(client)).toEqual([])
		await server.dataSource.query(`UPDATE showtimes SET status = 'now' WHERE id = $1`, [showtime.id])
		expect(await generateAndList(client)).toMatchObject([{ kind: 'cinema', titleId: title.id }])
	})

	test('are not repeated for a second cinema', async () => {
		const client = await createSubscriber()
		const title = await createWatchlistTitle(client)
		await createShowtime({ titleId: title.id })
		await generateAndList(client)
		await createShowtime({ titleId: title.id, city: 'Jeddah' })
		expect(await generateAndList(client)).toHaveLength(1)
	})
})

describe('themed nights', () => {
	const createNight = async values =>
		insertRow('themed_nights', {
			nameAr: 'ليلة شاهين',
			nameEn: '',
			messageAr: '',
			messageEn: 'Three by Chahine.',
			titleIds: [(await createTitle()).id],
			countries: ['SA'],
			sendAt: NOON.toJSDate(),
			...values
		})

	test('are sent once, at their time', async () => {
		const client = await createSubscriber()
		await createNight()
		expect(await generateAndList(client, getRiyadhTime(11))).toHaveLength(0)
		expect(await generateAndList(client, NOON)).toHaveLength(1)
		expect(await generateAndList(client, getRiyadhTime(13))).toHaveLength(1)
	})

	test('fall back to the other language for an empty field', async () => {
		const client = await createSubscriber()
		await createNight()
		expect(await generateAndList(client)).toMatchObject([
			{ kind: 'themedNight', titleId: null, heading: { en: 'ليلة شاهين' }, body: { ar: 'Three by Chahine.' } }
		])
	})

	test('reach only the chosen countries', async () => {
		const client = await createSubscriber({ country: 'JO' })
		await createNight()
		expect(await generateAndList(client)).toEqual([])
	})

	test('wait for the morning in a country where it is already night', async () => {
		const client = await createSubscriber({ country: 'AE' })
		await createNight({ countries: ['SA', 'AE'], sendAt: getRiyadhTime(21).toJSDate() })
		expect(await generateAndList(client, getRiyadhTime(21))).toHaveLength(0)
		expect(await generateAndList(client, getRiyadhTime(8, 1))).toHaveLength(1)
	})

	test('are skipped when more than a day overdue', async () => {
		const client = await createSubscriber()
		await createNight({ sendAt: getRiyadhTime(12, -2).toJSDate() })
		expect(await generateAndList(client)).toEqual([])
	})
})
