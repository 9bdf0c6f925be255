import { Module } from '@nestjs/common'
import { TypeOrmModule } from '@nestjs/typeorm'
import { CommentModerationService } from './comment-moderation.service.ts'
import { CommentReportEntity } from './comment-report.entity.ts'
import { ExpertBlockEntity } from './expert-block.entity.ts'
import { ExpertScoreEntity } from './expert-score.entity.ts'
import { VerificationRequestEntity } from './verification-request.entity.ts'
import { VerificationService } from './verification.service.ts'

@Module({
	imports: [
		TypeOrmModule.forFeature([ExpertScoreEntity, VerificationRequestEntity, CommentReportEntity, ExpertBlockEntity])
	],
	providers: [VerificationService, CommentModerationService],
	exports: [VerificationService, CommentModerationService]
})
export class ExpertsModule {}
