import { type EntityManager, In } from 'typeorm'
import { TitleEntity } from '../../server/src/catalogue/title.entity.ts'
import { NoticeEntity } from '../../server/src/notifications/notice.entity.ts'
import { ThemedNightEntity } from '../../server/src/notifications/themed-night.entity.ts'
import { UserEntity } from '../../server/src/users/user.entity.ts'
import { addDays } from './dates.ts'

const SUBSCRIBER_EMAILS = ['pro@sahra.example', 'expert@sahra.example']
const THEMED_NIGHT_TITLES = [
	'demo-cairo-station-1958',
	'demo-the-land-1970',
	'demo-alexandria-why-1979',
	'demo-destiny-1997'
]
const DIGEST_TITLES = ['demo-west-beirut-1998', 'demo-caramel-2007', 'demo-the-kit-kat-1991', 'demo-saladin-1963']

/** Gives the subscriber logins one notice of each kind. */
export async function createDemoNotices(manager: EntityManager): Promise<void> {
	const now = new Date()
	const findTitleIds = async (externalIds: string[]): Promise<string[]> =>
		(await manager.findBy(TitleEntity, { externalId: In(externalIds) })).map(title => title.id)

	const themedNight = await manager.save(ThemedNightEntity, {
		nameAr: 'ليلة يوسف شاهين',
		nameEn: 'A Youssef Chahine night',
		messageAr: 'من باب الحديد إلى الأندلس: أربعة أفلام، اختر منها سهرتك.',
		messageEn: 'From Cairo Station to Andalusia: four films to choose your evening from.',
		titleIds: await findTitleIds(THEMED_NIGHT_TITLES),
		countries: ['JO'],
		sentCountries: ['JO'],
		sendAt: addDays(now, -1)
	})
	const notices: Partial<NoticeEntity>[] = [
		{ kind: 'digest', titleIds: await findTitleIds(DIGEST_TITLES), isRead: true, createdAt: addDays(now, -5) },
		{ kind: 'cinema', titleIds: await findTitleIds(['demo-theeb-2014']), isRead: true, createdAt: addDays(now, -3) },
		{ kind: 'themedNight', titleIds: themedNight.titleIds, themedNight, createdAt: themedNight.sendAt },
		{ kind: 'streaming', titleIds: await findTitleIds(['demo-wadjda-2012']), serviceIds: ['shahid'], createdAt: now }
	]
	for (const { id: userId } of await manager.findBy(UserEntity, { email: In(SUBSCRIBER_EMAILS) })) {
		await manager.insert(
			NoticeEntity,
			notices.map(notice => ({ ...notice, userId }))
		)
	}
}
