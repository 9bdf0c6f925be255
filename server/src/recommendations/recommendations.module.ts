import { Module } from '@nestjs/common'
import { TypeOrmModule } from '@nestjs/typeorm'
import { JourneyQuotaModule } from '../journeys/journey-quota.module.ts'
import { TasteModelEntity } from './model/taste-model.entity.ts'
import { TasteModelService } from './model/taste-model.service.ts'
import { Recommender } from './ranking/recommender.ts'
import { RecommendationsController } from './recommendations.controller.ts'
import { RecommendationsService } from './recommendations.service.ts'
import { ViewerLoader } from './viewer.loader.ts'

@Module({
	imports: [TypeOrmModule.forFeature([TasteModelEntity]), JourneyQuotaModule],
	controllers: [RecommendationsController],
	providers: [
		{ provide: Recommender, useFactory: () => new Recommender() },
		TasteModelService,
		ViewerLoader,
		RecommendationsService
	],
	exports: [Recommender, ViewerLoader, RecommendationsService]
})
export class RecommendationsModule {}
