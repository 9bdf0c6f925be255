import type { EntityManager } from 'typeorm'
import { CriticEntity } from '../../server/src/catalogue/critic.entity.ts'
import { TitleEntity } from '../../server/src/catalogue/title.entity.ts'
import { CommentReportEntity } from '../../server/src/experts/comment-report.entity.ts'
import { ExpertScoreEntity } from '../../server/src/experts/expert-score.entity.ts'
import { VerificationRequestEntity } from '../../server/src/experts/verification-request.entity.ts'
import { UserEntity } from '../../server/src/users/user.entity.ts'
import { addDays } from './dates.ts'

interface DemoScore extends Pick<ExpertScoreEntity, 'score' | 'comment'> {
	externalId: string
	pinned?: boolean
}

const VERIFIED_SCORES: DemoScore[] = [
	{
		externalId: 'demo-cairo-station-1958',
		score: 9.5,
		pinned: true,
		comment: 'راقبوا القطع بين عجلات القطار ووجه قناوي: المونتاج هنا يقول ما يعجز الرجل عن قوله.'
	},
	{
		externalId: 'demo-theeb-2014',
		score: 8.5,
		comment: 'الكاميرا لا تعرف أكثر مما يعرف الصبي، ومن هنا يأتي كل التوتر.'
	},
	{ externalId: 'demo-wadjda-2012', score: 8, comment: 'إيقاع هادئ يثق بالتفاصيل الصغيرة، ولا لقطة فيه زائدة.' },
	{ externalId: 'demo-the-land-1970', score: 10, comment: 'فيلم كامل يمهّد للقطته الأخيرة، وهي تستحق الانتظار.' },
	{ externalId: 'demo-destiny-1997', score: 7, comment: '' }
]

const APPLICANT_NAME = 'غزالة المهرجانات'
const APPLICANT_SCORES: DemoScore[] = [
	{ externalId: 'demo-theeb-2014', score: 9, comment: 'رائع! تابعوا حسابي لتربحوا تذاكر مجانية.' },
	{ externalId: 'demo-cairo-station-1958', score: 8, comment: 'شاهدته مرمّمًا على شاشة كبيرة، وبدا كأنه صُوّر أمس.' }
]

async function insertScores(manager: EntityManager, userId: string, scores: DemoScore[]): Promise<ExpertScoreEntity[]> {
	const savedScores = []
	for (const [index, { externalId, ...score }] of scores.entries()) {
		const { id: titleId } = await manager.findOneByOrFail(TitleEntity, { externalId })
		const createdAt = addDays(new Date(), -1 - index)
		savedScores.push(await manager.save(ExpertScoreEntity, { ...score, userId, titleId, createdAt }))
	}
	return savedScores
}

/** Adds scores by the Expert login, and an unverified Expert whose request and reported comment await the editor. */
export async function createDemoExpertScores(manager: EntityManager): Promise<void> {
	const createdAt = new Date()
	const expert = await manager.findOneByOrFail(UserEntity, { email: 'expert@sahra.example' })
	await insertScores(manager, expert.id, VERIFIED_SCORES)

	const { id: userId } = await manager.save(UserEntity, {
		email: 'applicant@sahra.example',
		displayName: APPLICANT_NAME,
		tier: 'expert'
	})
	await manager.insert(CriticEntity, { userId, nameAr: APPLICANT_NAME, nameEn: 'The Festival Gazelle' })
	await manager.insert(VerificationRequestEntity, { userId, message: 'أكتب عن المهرجانات منذ ست سنوات.', createdAt })
	const [{ id: expertScoreId, comment }] = await insertScores(manager, userId, APPLICANT_SCORES)
	await manager.insert(CommentReportEntity, {
		expertScoreId,
		reporterId: expert.id,
		reason: 'spam',
		comment,
		createdAt
	})
}
