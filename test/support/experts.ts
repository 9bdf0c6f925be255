import { CatalogueStore } from '../../server/src/catalogue/catalogue.store.ts'
import { CommentModerationService } from '../../server/src/experts/comment-moderation.service.ts'
import { VerificationService } from '../../server/src/experts/verification.service.ts'

/** Experts, and the editors' decisions about them, on a server from startTestServer. */
export function createExpertFixtures(server) {
	const { manager } = server.dataSource
	return {
		/** Returns a signed-in Expert with a public profile, plus its `criticId`. */
		async createExpert({ displayName = 'Test Expert', ...userValues } = {}) {
			const client = await server.createClient({ tier: 'expert', displayName, ...userValues })
			const profile = await client.put('/expert-profile', { displayName, bio: '' })
			return { ...client, criticId: profile.body.criticId }
		},
		/** Returns a title whose only review has `score`. */
		async createReviewedTitle(score) {
			const title = await server.fixtures.createTitle()
			const critic = await server.fixtures.createCritic()
			await server.fixtures.createReview({ titleId: title.id, criticId: critic.id, score })
			return title
		},
		async setVerified(client, isVerified) {
			await server.app.get(VerificationService).setVerified(manager, client.user.id, isVerified)
			await server.app.get(CatalogueStore).applyChanges()
		},
		setHidden: (scoreId, isHidden) => server.app.get(CommentModerationService).setHidden(manager, scoreId, isHidden)
	}
}
