import { Module } from '@nestjs/common'
import { TypeOrmModule } from '@nestjs/typeorm'
import { CriticEntity } from '../catalogue/critic.entity.ts'
import { UsersModule } from '../users/users.module.ts'
import { CommentModerationService } from './comment-moderation.service.ts'
import { CommentReportEntity } from './comment-report.entity.ts'
import { ExpertBlockEntity } from './expert-block.entity.ts'
import { ExpertBlocksController } from './expert-blocks.controller.ts'
import { ExpertBlocksService } from './expert-blocks.service.ts'
import { ExpertProfileController } from './expert-profile.controller.ts'
import { ExpertProfilesService } from './expert-profiles.service.ts'
import { ExpertScoreEntity } from './expert-score.entity.ts'
import { ExpertScoresController } from './expert-scores.controller.ts'
import { ExpertScoresService } from './expert-scores.service.ts'
import { VerificationRequestEntity } from './verification-request.entity.ts'
import { VerificationService } from './verification.service.ts'

@Module({
	imports: [
		TypeOrmModule.forFeature([
			CommentReportEntity,
			CriticEntity,
			ExpertBlockEntity,
			ExpertScoreEntity,
			VerificationRequestEntity
		]),
		UsersModule
	],
	controllers: [ExpertBlocksController, ExpertProfileController, ExpertScoresController],
	providers: [
		CommentModerationService,
		ExpertBlocksService,
		ExpertProfilesService,
		ExpertScoresService,
		VerificationService
	],
	exports: [CommentModerationService, VerificationService]
})
export class ExpertsModule {}
