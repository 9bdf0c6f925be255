import { Module } from '@nestjs/common'
import { JourneyQuotaModule } from '../journeys/journey-quota.module.ts'
import { Recommender } from './ranking/recommender.ts'
import { RecommendationsController } from './recommendations.controller.ts'
import { RecommendationsService } from './recommendations.service.ts'
import { ViewerLoader } from './viewer.loader.ts'

@Module({
	imports: [JourneyQuotaModule],
	controllers: [RecommendationsController],
	providers: [{ provide: Recommender, useFactory: () => new Recommender() }, ViewerLoader, RecommendationsService],
	exports: [Recommender, ViewerLoader, RecommendationsService]
})
export class RecommendationsModule {}
