import { Body, Controller, Get, Param, Put, Query } from '@nestjs/common'
import {
	type CommentDecision,
	commentDecisionSchema,
	createRecordListSchema,
	type ExpertAccount,
	type ExpertAccountQuery,
	expertAccountQuerySchema,
	expertAccountSchema,
	type IdParams,
	idParamsSchema,
	type ModeratedComment,
	type ModeratedCommentQuery,
	moderatedCommentQuerySchema,
	moderatedCommentSchema,
	type RecordList,
	uuidParamsSchema,
	type VerificationDecision,
	verificationDecisionSchema
} from '@sahra/contract'
import { type AuthenticatedUser, CurrentUser } from '../../http/api-request.ts'
import { Endpoint } from '../../http/endpoint.decorator.ts'
import { ModerationService } from './moderation.service.ts'

@Controller('console/api')
export class ModerationController {
	constructor(private readonly moderation: ModerationService) {}

	@Get('experts')
	@Endpoint({
		access: 'editor',
		summary: 'Experts, pending requests first',
		response: createRecordListSchema(expertAccountSchema)
	})
	listExperts(
		@Query({ schema: expertAccountQuerySchema }) query: ExpertAccountQuery
	): Promise<RecordList<ExpertAccount>> {
		return this.moderation.listExperts(query)
	}

	@Put('experts/:id')
	@Endpoint({ access: 'editor', summary: "Grant, decline or revoke an Expert's verification" })
	setVerified(
		@CurrentUser() editor: AuthenticatedUser,
		@Param({ schema: uuidParamsSchema }) { id }: IdParams,
		@Body({ schema: verificationDecisionSchema }) { isVerified }: VerificationDecision
	): Promise<void> {
		return this.moderation.setVerified(editor.id, id, isVerified)
	}

	@Get('comments')
	@Endpoint({
		access: 'editor',
		summary: "Experts' comments, reported ones first",
		response: createRecordListSchema(moderatedCommentSchema)
	})
	listComments(
		@Query({ schema: moderatedCommentQuerySchema }) query: ModeratedCommentQuery
	): Promise<RecordList<ModeratedComment>> {
		return this.moderation.listComments(query)
	}

	@Put('comments/:id')
	@Endpoint({ access: 'editor', summary: 'Hide or show a comment, and close its reports' })
	setHidden(
		@CurrentUser() editor: AuthenticatedUser,
		@Param({ schema: idParamsSchema }) { id }: IdParams,
		@Body({ schema: commentDecisionSchema }) { isHidden }: CommentDecision
	): Promise<void> {
		return this.moderation.setHidden(editor.id, id, isHidden)
	}
}
