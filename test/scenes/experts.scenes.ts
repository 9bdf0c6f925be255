const NEW_EXPERT = { tier: 'expert' }

const createTitlePath =
	(externalId, suffix = '') =>
	async ({ server }) => {
		const [{ id }] = await server.dataSource.query('SELECT id FROM titles WHERE external_id = $1', [externalId])
		return `/title/${id}${suffix}`
	}

const titlePath = createTitlePath('demo-cairo-station-1958')
const scorePath = createTitlePath('demo-cairo-station-1958', '/score')

const pressButton = ({ page, t }, key) => page.getByRole('button', { name: t(key) }).click()

const getPinnedCard = ({ page, t }) => page.getByRole('article').filter({ hasText: t('experts:pinned') })
const openMenu = context => getPinnedCard(context).getByRole('button').last().click()

async function findExpertCriticId(server) {
	const [{ id }] = await server.dataSource.query('SELECT critic_id AS id FROM verified_experts')
	return id
}

export default [
	{
		name: 'title-experts',
		path: titlePath,
		act: context => getPinnedCard(context).evaluate(element => element.scrollIntoView({ block: 'center' }))
	},
	{ name: 'expert-author-menu', login: 'expert', path: titlePath, act: openMenu },
	{ name: 'expert-reader-menu', path: titlePath, act: openMenu },
	{ name: 'expert-profile', login: 'pro', path: async ({ server }) => `/critic/${await findExpertCriticId(server)}` },
	{ name: 'expert-score', login: 'expert', path: scorePath },
	{
		name: 'expert-score-invalid',
		user: NEW_EXPERT,
		path: scorePath,
		act: context => pressButton(context, 'experts:score.submit')
	},
	{ name: 'expert-score-locked', path: scorePath },
	{ name: 'expert-settings', user: NEW_EXPERT, path: '/settings/expert' },
	{
		name: 'blocked-experts',
		path: async ({ server, client }) => {
			await client.put(`/blocks/${await findExpertCriticId(server)}`)
			return '/settings/blocked'
		}
	},
	{ name: 'blocked-experts-empty', path: '/settings/blocked' }
]
