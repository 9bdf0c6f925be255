import { MATCH_COUNT } from '@sahra/contract'

/** Creates `count` comedies that stream in `country`. */
export async function createStreamingComedies(server, count, country = 'SA') {
	const titles = []
	for (let number = 1; number <= count; number++) {
		const title = await server.fixtures.createTitle({
			titleEn: `Comedy ${country} ${number}`,
			titleAr: `كوميديا ${number}`,
			genres: ['comedy']
		})
		await server.fixtures.createOffer({ titleId: title.id, country })
		titles.push(title)
	}
	return titles
}

export const getCandidateButtons = ({ page, t }) =>
	page.getByRole('button', { name: new RegExp(`^${t('tonight:choose', { name: '' })}`) })

export async function startBracket(device) {
	await device.page.getByRole('radio').first().click()
	await device.page.getByRole('button', { name: device.t('tonight:begin') }).click()
	await device.page.getByRole('heading', { name: device.t('tonight:question') }).waitFor()
}

/** Picks the first title of each pair. */
export async function playMatches(device, matchCount = MATCH_COUNT) {
	for (let matchIndex = 0; matchIndex < matchCount; matchIndex++) await getCandidateButtons(device).first().click()
}
