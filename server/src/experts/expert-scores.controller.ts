import { Body, Controller, Delete, Param, Post, Put } from '@nestjs/common'
import {
	type CommentReport,
	commentReportSchema,
	type ExpertScore,
	type ExpertScoreInput,
	expertScoreInputSchema,
	expertScoreSchema,
	type IdParams,
	idParamsSchema,
	type User
} from '@sahra/contract'
import { CurrentUser } from '../http/api-request.ts'
import { Endpoint } from '../http/endpoint.decorator.ts'
import { CommentModerationService } from './comment-moderation.service.ts'
import { ExpertScoresService } from './expert-scores.service.ts'

@Controller('expert-scores')
export class ExpertScoresController {
	constructor(
		private readonly scores: ExpertScoresService,
		private readonly moderation: CommentModerationService
	) {}

	@Post()
	@Endpoint({ access: 'expert', summary: 'Create or replace your score of a title', response: expertScoreSchema })
	saveScore(
		@CurrentUser() user: User,
		@Body({ schema: expertScoreInputSchema }) input: ExpertScoreInput
	): Promise<ExpertScore> {
		return this.scores.saveScore(user, input)
	}

	@Delete(':id')
	@Endpoint({ access: 'user', summary: 'Delete your score, also after the subscription has ended' })
	deleteScore(@CurrentUser() user: User, @Param({ schema: idParamsSchema }) { id }: IdParams): Promise<void> {
		return this.scores.deleteScore(user.id, id)
	}

	@Put(':id/pin')
	@Endpoint({ access: 'verifiedExpert', summary: 'Pin your comment on its title' })
	pinComment(@CurrentUser() user: User, @Param({ schema: idParamsSchema }) { id }: IdParams): Promise<void> {
		return this.scores.setPinned(user.id, id, true)
	}

	@Delete(':id/pin')
	@Endpoint({ access: 'user', summary: 'Unpin your comment' })
	unpinComment(@CurrentUser() user: User, @Param({ schema: idParamsSchema }) { id }: IdParams): Promise<void> {
		return this.scores.setPinned(user.id, id, false)
	}

	@Post(':id/reports')
	@Endpoint({ access: 'user', summary: 'Report a comment to the editors' })
	reportComment(
		@CurrentUser() user: User,
		@Param({ schema: idParamsSchema }) { id }: IdParams,
		@Body({ schema: commentReportSchema }) { reason }: CommentReport
	): Promise<void> {
		return this.moderation.reportComment(user.id, id, reason)
	}
}
