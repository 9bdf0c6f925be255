import { Injectable } from '@nestjs/common'
import type {
	ExpertAccount,
	ExpertAccountQuery,
	ModeratedComment,
	ModeratedCommentQuery,
	RecordList
} from '@sahra/contract'
import { DataSource } from 'typeorm'
import { CatalogueStore } from '../../catalogue/catalogue.store.ts'
import { CommentModerationService } from '../../experts/comment-moderation.service.ts'
import { ExpertScoreEntity } from '../../experts/expert-score.entity.ts'
import { VerificationService } from '../../experts/verification.service.ts'
import { UserEntity } from '../../users/user.entity.ts'
import { AuditService } from '../audit/audit.service.ts'
import { getReferencedTitleLabel } from '../titles/title-reference.ts'
import { EXPERT_ACCOUNTS, MODERATED_COMMENTS, queryModerationList } from './moderation-lists.ts'

/** Lists Experts and their comments, and applies and audits the editors' decisions about them. */
@Injectable()
export class ModerationService {
	constructor(
		private readonly dataSource: DataSource,
		private readonly verification: VerificationService,
		private readonly comments: CommentModerationService,
		private readonly catalogue: CatalogueStore,
		private readonly audit: AuditService
	) {}

	listExperts(query: ExpertAccountQuery): Promise<RecordList<ExpertAccount>> {
		return queryModerationList(this.dataSource, EXPERT_ACCOUNTS, query)
	}

	listComments(query: ModeratedCommentQuery): Promise<RecordList<ModeratedComment>> {
		return queryModerationList(this.dataSource, MODERATED_COMMENTS, query)
	}

	async setVerified(editorId: string, userId: string, isVerified: boolean): Promise<void> {
		await this.dataSource.transaction(async manager => {
			await this.verification.setVerified(manager, userId, isVerified)
			const user = await manager.findOneByOrFail(UserEntity, { id: userId })
			const name = user.displayName || (user.email ?? user.id)
			const subject = { recordId: userId, subjectUserId: userId, label: { ar: name, en: name } }
			await this.audit.addEntry(
				{ ...subject, editorId, resource: 'experts', action: isVerified ? 'grant' : 'revoke' },
				manager
			)
		})
		await this.catalogue.applyChanges()
	}

	async setHidden(editorId: string, expertScoreId: string, isHidden: boolean): Promise<void> {
		await this.dataSource.transaction(async manager => {
			await this.comments.setHidden(manager, expertScoreId, isHidden)
			const score = await manager.findOneByOrFail(ExpertScoreEntity, { id: expertScoreId })
			const [before, after] = isHidden ? [score.comment, null] : [null, score.comment]
			await this.audit.addEntry(
				{
					editorId,
					action: isHidden ? 'hide' : 'show',
					resource: 'comments',
					recordId: expertScoreId,
					subjectUserId: score.userId,
					label: getReferencedTitleLabel(score, this.catalogue),
					changes: [{ field: 'comment', before, after }]
				},
				manager
			)
		})
	}
}
