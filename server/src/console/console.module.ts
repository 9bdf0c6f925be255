import { Module } from '@nestjs/common'
import { TypeOrmModule } from '@nestjs/typeorm'
import { ExpertsModule } from '../experts/experts.module.ts'
import { JourneysModule } from '../journeys/journeys.module.ts'
import { ListingsModule } from '../listings/listings.module.ts'
import { SearchModule } from '../search/search.module.ts'
import { AuditEntryEntity } from './audit/audit-entry.entity.ts'
import { AuditController } from './audit/audit.controller.ts'
import { AuditService } from './audit/audit.service.ts'
import { ConsoleFiles } from './console-files.ts'
import { DashboardController } from './dashboard/dashboard.controller.ts'
import { DashboardService } from './dashboard/dashboard.service.ts'
import { ImageEntity } from './images/image.entity.ts'
import { ImagesController } from './images/images.controller.ts'
import { ImagesService } from './images/images.service.ts'
import { ConsoleImportsController } from './imports/imports.controller.ts'
import { ConsoleImportsService } from './imports/imports.service.ts'
import { ModerationController } from './moderation/moderation.controller.ts'
import { ModerationService } from './moderation/moderation.service.ts'
import { RecordReader } from './records/record-reader.ts'
import { RecordWriter } from './records/record-writer.ts'
import { createResourceController } from './records/resource.controller.ts'
import { CRITICS_RESOURCE } from './resources/critics.resource.ts'
import { FEED_SOURCES_RESOURCE } from './resources/feed-sources.resource.ts'
import { OFFERS_RESOURCE } from './resources/offers.resource.ts'
import { REVIEWS_RESOURCE } from './resources/reviews.resource.ts'
import { SHOWTIMES_RESOURCE } from './resources/showtimes.resource.ts'
import { THEMED_NIGHTS_RESOURCE } from './resources/themed-nights.resource.ts'
import { TITLES_RESOURCE } from './resources/titles.resource.ts'
import { DistinctTitlePairEntity } from './titles/distinct-title-pair.entity.ts'
import { DuplicatesService } from './titles/duplicates.service.ts'
import { TitleActionsController } from './titles/title-actions.controller.ts'
import { TitleMergeService } from './titles/title-merge.service.ts'

@Module({
	imports: [
		TypeOrmModule.forFeature([AuditEntryEntity, ImageEntity, DistinctTitlePairEntity]),
		ExpertsModule,
		JourneysModule,
		ListingsModule,
		SearchModule
	],
	controllers: [
		createResourceController(TITLES_RESOURCE),
		createResourceController(CRITICS_RESOURCE),
		createResourceController(REVIEWS_RESOURCE),
		createResourceController(OFFERS_RESOURCE),
		createResourceController(SHOWTIMES_RESOURCE),
		createResourceController(FEED_SOURCES_RESOURCE),
		createResourceController(THEMED_NIGHTS_RESOURCE),
		TitleActionsController,
		ConsoleImportsController,
		ImagesController,
		ModerationController,
		DashboardController,
		AuditController
	],
	providers: [
		RecordReader,
		RecordWriter,
		AuditService,
		DuplicatesService,
		TitleMergeService,
		ConsoleImportsService,
		ImagesService,
		ModerationService,
		DashboardService,
		ConsoleFiles
	]
})
export class ConsoleModule {}
