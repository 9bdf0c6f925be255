import { screen, waitFor } from '@testing-library/react-native'
import { ROUTE_NAMES, ROUTES } from '../../../app/src/navigation/routes'
import { expertApi } from '../support/backend'
import {
	expectCurrentRoute,
	expectValidScreen,
	launchApp,
	openLink,
	pressControl,
	storeExpertSession,
	t
} from '../support/launch-app'

const LINKED_ROUTE_NAMES = ROUTE_NAMES.filter(name => ROUTES[name].path !== undefined)
const pathParams = {}

const createLink = name => `sahra://${ROUTES[name].path.replace(/:(\w+)/g, (_match, param) => pathParams[param])}`

beforeAll(async () => {
	await storeExpertSession()
	const [review] = (await expertApi.get('/feed')).data.items
	const [notice] = (await expertApi.get('/notices')).data.items
	Object.assign(pathParams, { titleId: review.titleId, criticId: review.critic.id, noticeId: notice.id })
})

test.each(LINKED_ROUTE_NAMES)('a sahra:// link launches the app on %s', async name => {
	await launchApp(createLink(name))

	await expectCurrentRoute(name)
	await expectValidScreen()
})

test('an unmatched Letterboxd film opens LetterboxdMatch', async () => {
	const csv = 'Date,Name,Year,Letterboxd URI\n2024-05-19,Cairo,1901,https://boxd.it/y\n'
	await expertApi.postForm('/imports', { files: new File([csv], 'watchlist.csv') })
	await waitFor(async () => expect((await expertApi.get('/imports/unmatched')).data.items).toHaveLength(1))
	await launchApp(createLink('LetterboxdImport'))

	await pressControl('button', /Cairo/)

	await expectCurrentRoute('LetterboxdMatch')
	await expectValidScreen()
})

test.each(['Title', 'Critic', 'Tonight'])('a sahra:// link opens %s in the running app', async name => {
	await launchApp()

	await openLink(createLink(name))

	await expectCurrentRoute(name)
})

test('a link with an unknown path launches the app on Home', async () => {
	await launchApp('sahra://no/such/screen')

	await expectCurrentRoute('Home')
})

test('a link to a missing title shows an error', async () => {
	await launchApp('sahra://title/999999')

	expect(await screen.findByText(t('title:notFoundHint'))).toBeOnTheScreen()
})
