import { randomUUID } from 'node:crypto'
import { FREE_RUNS_PER_MONTH } from '@sahra/contract'
import { test } from 'vitest'
import { expect, startTestBrowser } from '../support/test-browser.ts'
import { startTestServer } from '../support/test-server.ts'
import { createStreamingComedies, getCandidateButtons, playMatches, startBracket } from '../support/tonight.ts'

const server = await startTestServer()
const browser = await startTestBrowser(server)
await createStreamingComedies(server, 10)

const getJourneyStatus = async client => (await client.get('/recommendations')).body.journey
const abandonRuns = ({ user }) =>
	server.dataSource.query(
		"UPDATE journey_runs SET last_active_at = last_active_at - interval '1 hour' WHERE user_id = $1",
		[user.id]
	)

async function openBracket(userValues?) {
	const client = await server.createClient(userValues)
	const device = await browser.openApp({ client, path: '/tonight', reducedMotion: 'reduce' })
	await startBracket(device)
	const runUrl = `/journeys/${(await getJourneyStatus(client)).activeRunId}`
	return { ...device, client, runUrl, getRun: async () => (await client.get(runUrl)).body }
}

async function createClientWithoutRuns() {
	const client = await server.createClient()
	for (let index = 0; index < FREE_RUNS_PER_MONTH; index++) {
		await client.post('/journeys', { id: randomUUID(), mood: 'laugh' })
	}
	await abandonRuns(client)
	return client
}

test('a pick that conflicts with another device continues from that device’s picks', async () => {
	const device = await openBracket()
	const { candidates } = await device.getRun()
	await device.client.put(`${device.runUrl}/picks`, { picks: [candidates[1], candidates[3], candidates[5]] })
	await playMatches(device, 1)
	await expect(device.page.getByRole('img', { name: 'Pick 4 of 7' })).toBeVisible()
})

test('picking a title whose swap response was lost shows its replacement', async () => {
	const device = await openBracket({ tier: 'pro' })
	const { candidates } = await device.getRun()
	const { body: swappedRun } = await device.client.post(`${device.runUrl}/swap`, { titleId: candidates[0] })
	await playMatches(device, 1)
	await expect(getCandidateButtons(device).first()).toHaveAccessibleName(`Choose ${swappedRun.titles[0].titleEn}`)
})

test('a pick in an idle run explains that the journey has ended', async () => {
	const device = await openBracket()
	await abandonRuns(device.client)
	await playMatches(device, 1)
	await expect(device.page.getByText('This journey has ended.')).toBeVisible()
	await expect(device.page.getByRole('button', { name: 'Start the bracket' })).toBeVisible()
})

test('a result reached offline stays on screen when the server has abandoned the run', async () => {
	const device = await openBracket()
	await device.context.setOffline(true)
	await playMatches(device)
	await abandonRuns(device.client)
	const refusal = device.page.waitForResponse(response => response.status() === 409)
	await device.context.setOffline(false)
	await (await refusal).finished()
	await device.page.getByRole('button', { name: device.t('tonight:details') }).click()
	await expect(device.page.getByRole('checkbox', { name: 'Watched' })).toBeVisible()
})

test('a Tonight link starts a new journey when the stored run is finished', async () => {
	const device = await openBracket()
	await playMatches(device)
	await expect.poll(device.getRun).toMatchObject({ state: 'completed' })
	await device.page.goto('/tonight')
	await expect(device.page.getByRole('button', { name: 'Start the bracket' })).toBeVisible()
})

test('a Tonight link with 0 runs left leads through a purchase to the bracket', async () => {
	const device = await browser.openApp({ client: await createClientWithoutRuns(), path: '/tonight?mood=laugh' })
	const { page, t } = device
	await page.getByRole('button', { name: 'Start the bracket' }).click()
	await page.getByRole('button', { name: t('subscription:seePlans') }).click()
	await page.getByRole('button', { name: 'Subscribe' }).click()
	await expect(page.getByText('Renews on')).toBeVisible()
	await page.getByRole('button', { name: 'Back' }).click()
	await startBracket(device)
	await expect(getCandidateButtons(device)).toHaveCount(2)
})

test('a quota loaded last month does not block Tonight', async () => {
	const client = await createClientWithoutRuns()
	const { page } = await browser.openApp({ client })
	await expect(page.getByText('0 journeys left')).toBeVisible()
	await page.clock.setSystemTime(`${(await getJourneyStatus(client)).resetsOn}T00:05`)
	await page.getByRole('button', { name: 'Start Tonight' }).click()
	await expect(page.getByRole('button', { name: 'Start the bracket' })).toBeVisible()
})
