import { type DataSource, type EntityManager, Like } from 'typeorm'
import { CriticEntity } from '../../server/src/catalogue/critic.entity.ts'
import { TitleEntity } from '../../server/src/catalogue/title.entity.ts'
import { UserEntity } from '../../server/src/users/user.entity.ts'
import { createDemoActivity, type DemoTaste } from './activity.ts'
import { createDemoExpertScores } from './expert-scores.ts'
import { createDemoNotices } from './notices.ts'
import { runOnce } from './run-once.ts'

interface TestLogin extends Pick<UserEntity, 'displayName' | 'tier'> {
	email: string
	expertVerified?: boolean
	isEditor?: boolean
	expertProfile?: Pick<CriticEntity, 'nameAr' | 'nameEn' | 'bioAr' | 'bioEn'>
	taste?: DemoTaste
}

/** Ordinary accounts: each signs in with the code that arrives in the dev inbox. */
export const TEST_LOGINS: TestLogin[] = [
	{
		email: 'free@sahra.example',
		displayName: 'ضيف السهرة',
		tier: 'free',
		taste: {
			criticIds: ['demo-laugh-grocer', 'demo-teta-remote', 'demo-balcony-neighbour'],
			serviceIds: ['shahid', 'netflix'],
			favouriteTitleIds: [
				'demo-the-kit-kat-1991',
				'demo-west-beirut-1998',
				'demo-the-headmaster-2000',
				'demo-caramel-2007'
			]
		}
	},
	{
		email: 'pro@sahra.example',
		displayName: 'نجمة السهرة',
		tier: 'pro',
		taste: {
			criticIds: ['demo-plot-inspector', 'demo-cinema-owl', 'demo-screen-skipper', 'demo-sofa-astronaut'],
			serviceIds: ['shahid', 'netflix', 'osn'],
			favouriteTitleIds: [
				'demo-omar-2013',
				'demo-spirited-away-2001',
				'demo-the-blue-elephant-2014',
				'demo-terrorism-and-kebab-1992'
			]
		}
	},
	{
		email: 'expert@sahra.example',
		displayName: 'هدهد المونتاج',
		tier: 'expert',
		expertVerified: true,
		expertProfile: {
			nameAr: 'هدهد المونتاج',
			nameEn: 'The Cutting Room Hoopoe',
			bioAr: 'آتيكم من غرفة المونتاج بالخبر اليقين: أين يتنفّس الفيلم، وأين كان يجب أن يُقصّ.',
			bioEn: 'I bring word from the cutting room: where a film breathes, and where it should have been cut.'
		},
		taste: {
			criticIds: ['demo-cinema-owl', 'demo-reel-keeper', 'demo-strait-seagull'],
			serviceIds: ['shahid', 'watchit', 'netflix', 'youtube'],
			favouriteTitleIds: [
				'demo-cairo-station-1958',
				'demo-the-night-of-counting-the-years-1969',
				'demo-the-land-1970',
				'demo-the-nightingales-prayer-1959'
			]
		}
	},
	{ email: 'editor@sahra.example', displayName: 'محرّر سهرة', tier: 'free', isEditor: true }
]

async function findOrCreateUserId(manager: EntityManager, login: TestLogin): Promise<string> {
	const { email, displayName, tier, expertVerified, isEditor, expertProfile } = login
	const existingUser = await manager.findOneBy(UserEntity, { email })
	if (existingUser) return existingUser.id

	const user = await manager.save(UserEntity, { email, displayName, tier, expertVerified, isEditor, country: 'JO' })
	if (expertProfile) await manager.insert(CriticEntity, { ...expertProfile, userId: user.id })
	return user.id
}

/** Creates the missing TEST_LOGINS and, when the demo catalogue is loaded, their sample activity. Idempotent. */
export async function createTestLogins(dataSource: DataSource): Promise<void> {
	await dataSource.transaction(async manager => {
		for (const login of TEST_LOGINS) {
			const userId = await findOrCreateUserId(manager, login)
			if (login.taste) await createDemoActivity(manager, userId, login.taste)
		}
	})

	const hasDemoTitles = await dataSource.manager.existsBy(TitleEntity, { externalId: Like('demo-%') })
	if (!hasDemoTitles) return
	await runOnce(dataSource, 'expert scores', () => dataSource.transaction(createDemoExpertScores))
	await runOnce(dataSource, 'notices', () => dataSource.transaction(createDemoNotices))
}
