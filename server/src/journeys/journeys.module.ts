import { Module } from '@nestjs/common'
import { TypeOrmModule } from '@nestjs/typeorm'
import { ListingsModule } from '../listings/listings.module.ts'
import { RecommendationsModule } from '../recommendations/recommendations.module.ts'
import { ReviewsModule } from '../reviews/reviews.module.ts'
import { JourneyQuotaModule } from './journey-quota.module.ts'
import { JourneyRunEntity } from './journey-run.entity.ts'
import { JourneyTitlesService } from './journey-titles.service.ts'
import { JourneysController } from './journeys.controller.ts'
import { JourneysService } from './journeys.service.ts'

@Module({
	imports: [
		TypeOrmModule.forFeature([JourneyRunEntity]),
		JourneyQuotaModule,
		RecommendationsModule,
		ReviewsModule,
		ListingsModule
	],
	controllers: [JourneysController],
	providers: [JourneysService, JourneyTitlesService],
	exports: [JourneyTitlesService]
})
export class JourneysModule {}
