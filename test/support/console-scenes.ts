import { loadDemoCatalogue } from '../../dev/demo/load-demo-data.ts'
import { createEditor } from './console-api.ts'
import { selectFile, startTestConsole, typeFields } from './console-browser.ts'
import { expect } from './test-browser.ts'

const TRANSITION_DURATION_MS = 350
const DAY_MS = 86_400_000

const TITLES_FILE = [
	'externalId,type,titleAr,titleEn,year,genres,notes',
	'new-1,movie,ليلة على السطح,A Night on the Roof,2024,drama,',
	'new-2,series,حكايات الميناء,Harbour Tales,2025,mystery|noir,',
	'demo-theeb-2014,movie,ذيب,Theeb,2015,,',
	'new-3,movie,بلا سنة,No Year,soon,comedy,'
].join('\n')

const clickButton =
	(label, text?) =>
	async ({ page, translate }) => {
		await page
			.getByRole('button', { name: translate(label), exact: true })
			.first()
			.click()
		if (text) await page.getByText(translate(text)).first().waitFor()
	}

/** Every page of the console. `route` may be a function of the seeded records, and `act` reaches a later state. */
export const CONSOLE_SCENES = [
	{ name: 'sign-in', route: '/login', isSignedOut: true },
	{ name: 'dashboard', route: '/' },
	...[
		'reviews',
		'titles',
		'duplicates',
		'critics',
		'offers',
		'showtimes',
		'feed-sources',
		'themed-nights',
		'experts',
		'comments'
	].map(name => ({ name, route: `/${name}` })),
	...['titles', 'critics', 'offers', 'showtimes', 'feed-sources', 'themed-nights'].map(resource => ({
		name: `${resource}-edit`,
		route: records => `/${resource}/${records[resource].id}`
	})),
	{
		name: 'review-entry',
		route: '/reviews/create',
		act: async ({ page }) => {
			await expect(page.getByRole('combobox').first()).toBeFocused()
			await typeFields(page, ['owl', 'https://video.example/watch?v=1&t=754', 'cairo'])
			await page.getByRole('option').first().waitFor()
		}
	},
	{ name: 'review-errors', route: '/reviews/create', act: clickButton('ra.action.save', 'ra.message.invalid_form') },
	{
		name: 'title-removal',
		route: records => `/titles/${records.titles.id}`,
		act: clickButton('ra.action.delete', 'form.confirmRemoval')
	},
	{
		name: 'conflict',
		hasRefusedRequest: true,
		route: records => `/critics/${records.critics.id}`,
		act: async ({ page, translate, editor, records }) => {
			await page.getByLabel(translate('fields.channelUrl')).fill('https://video.example/mine')
			const critic = await editor.getRecord('critics', records.critics.id)
			await editor.updateRecord('critics', critic, { channelUrl: `https://video.example/channel-${critic.version}` })
			await clickButton('ra.action.save', 'form.conflict')({ page, translate })
		}
	},
	{
		name: 'merge',
		route: '/duplicates',
		act: ({ page, translate }) =>
			page
				.getByRole('link', { name: translate('merge.compare') })
				.first()
				.click()
	},
	{
		name: 'import',
		route: '/import',
		act: async ({ page, translate }) => {
			await selectFile(page, 'titles.csv', TITLES_FILE)
			await page.getByText(translate('import.preview')).waitFor()
		}
	},
	{
		name: 'audit-log',
		route: '/audit-entries',
		act: ({ page }) => page.getByRole('cell', { name: 'editor@sahra.example' }).first().click()
	}
]

async function seedModeration({ fixtures }, titleId) {
	const expert = { tier: 'expert', displayName: 'ليلى تشاهد', email: 'layla@example.com' }
	const applicant = await fixtures.createUser(expert)
	await fixtures.insertRow('verification_requests', {
		userId: applicant.id,
		message: 'أكتب عن السينما العربية منذ عشر سنوات وأدير ناديًا للأفلام.',
		linkUrl: 'https://blog.example/layla',
		createdAt: new Date()
	})
	const author = await fixtures.createUser({
		...expert,
		displayName: 'Back Row Sami',
		email: 'sami@example.com',
		expertVerified: true
	})
	const comment = 'النهاية عند سكة القطار تغيّر معنى كل ما سبقها.'
	const score = await fixtures.insertRow('expert_scores', { userId: author.id, titleId, score: 9, comment })
	await fixtures.insertRow('comment_reports', {
		expertScoreId: score.id,
		reporterId: applicant.id,
		reason: 'spoiler',
		comment,
		createdAt: new Date()
	})
	for (const [user, name, year] of [
		[author, 'Perfect Days', 2023],
		[applicant, 'Perfect Days', 2023],
		[author, 'Close-Up', 1990]
	]) {
		await fixtures.insertRow('letterboxd_unmatched_items', {
			userId: user.id,
			filmKey: name,
			name,
			foldedName: name.toLowerCase(),
			year
		})
	}
}

/** Loads the demo catalogue, adds work for the editors, and returns one record of each resource. */
async function seedRecords(server, editor) {
	await loadDemoCatalogue(server.dataSource)
	await editor.createRecord('titles', { type: 'movie', titleAr: 'باب الحديد', year: 1958, externalId: 'archive-114' })
	const [title] = await editor.listRecords('titles', { q: 'demo-theeb-2014' })
	await seedModeration(server, title.id)
	const feedSource = await editor.createRecord('feed-sources', {
		name: 'سينمات عمّان',
		kind: 'showtimes',
		country: 'JO',
		url: `${server.url}/amman.csv`
	})
	await editor.post(`feed-sources/${feedSource.id}/run`)
	return {
		titles: title,
		critics: (await editor.listRecords('critics'))[0],
		offers: (await editor.listRecords('offers'))[0],
		showtimes: (await editor.listRecords('showtimes', { status: 'now' }))[0],
		'feed-sources': feedSource,
		'themed-nights': await editor.createRecord('themed-nights', {
			nameAr: 'سهرة في الصحراء',
			nameEn: 'A night in the desert',
			messageAr: 'حكايات من قلب البادية لسهرة الخميس.',
			messageEn: 'Stories from the sands for Thursday night.',
			titleIds: [title.id],
			countries: ['JO', 'SA'],
			sendAt: new Date(Date.now() + 3 * DAY_MS)
		})
	}
}

/** Starts the console with seeded data and returns a function that opens a scene. */
export async function startConsoleScenes(mode) {
	const { server, openConsole } = await startTestConsole(mode)
	// A fixed clock keeps the editor's session token valid however long the scenes take.
	server.clock.setTime(new Date())
	const editor = await createEditor(server, { email: 'editor@sahra.example' })
	const records = await seedRecords(server, editor)

	return async function openScene(scene, options) {
		const route = typeof scene.route === 'function' ? scene.route(records) : scene.route
		const { page, translate } = await openConsole({ editor: scene.isSignedOut ? null : editor, route, ...options })
		await scene.act?.({ page, translate, editor, records })
		await expect(page.locator('.MuiSkeleton-root, [role=progressbar]')).toHaveCount(0)
		await page.waitForTimeout(TRANSITION_DURATION_MS)
		return page
	}
}
