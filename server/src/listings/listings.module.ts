import { Module } from '@nestjs/common'
import { TypeOrmModule } from '@nestjs/typeorm'
import { ImportRunner } from '../importer/import-runner.ts'
import { AvailabilityService } from './availability.service.ts'
import { CinemasService } from './cinemas.service.ts'
import { FeedListingEntity } from './feeds/feed-listing.entity.ts'
import { FeedSourceEntity } from './feeds/feed-source.entity.ts'
import { FeedsService } from './feeds/feeds.service.ts'
import { ListingsController } from './listings.controller.ts'
import { OfferEntity } from './offer.entity.ts'
import { ShowtimeEntity } from './showtime.entity.ts'
import { StreamingServicesService } from './streaming-services.service.ts'
import { WhatsNewService } from './whats-new.service.ts'

@Module({
	imports: [TypeOrmModule.forFeature([OfferEntity, ShowtimeEntity, FeedSourceEntity, FeedListingEntity])],
	controllers: [ListingsController],
	providers: [
		AvailabilityService,
		CinemasService,
		WhatsNewService,
		StreamingServicesService,
		FeedsService,
		ImportRunner
	],
	exports: [AvailabilityService, FeedsService, ImportRunner]
})
export class ListingsModule {}
