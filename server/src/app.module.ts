import { type DynamicModule, Module } from '@nestjs/common'
import { TypeOrmModule } from '@nestjs/typeorm'
import { AccountsModule } from './accounts/accounts.module.ts'
import { AuthModule } from './auth/auth.module.ts'
import { BillingModule } from './billing/billing.module.ts'
import { CatalogueModule } from './catalogue/catalogue.module.ts'
import { ConsoleModule } from './console/console.module.ts'
import { CriticsModule } from './critics/critics.module.ts'
import { createDataSourceOptions } from './database/data-source.ts'
import { ExpertsModule } from './experts/experts.module.ts'
import { JourneysModule } from './journeys/journeys.module.ts'
import { LetterboxdModule } from './letterboxd/letterboxd.module.ts'
import { LibraryModule } from './library/library.module.ts'
import { ListingsModule } from './listings/listings.module.ts'
import { NotificationsModule } from './notifications/notifications.module.ts'
import { PlatformModule, type ServerDependencies } from './platform/platform.module.ts'
import { RecommendationsModule } from './recommendations/recommendations.module.ts'
import { ReviewsModule } from './reviews/reviews.module.ts'
import { SearchModule } from './search/search.module.ts'
import { TitlesModule } from './titles/titles.module.ts'
import { UsersModule } from './users/users.module.ts'

@Module({
	imports: [
		AuthModule,
		UsersModule,
		AccountsModule,
		BillingModule,
		CatalogueModule,
		TitlesModule,
		CriticsModule,
		ReviewsModule,
		SearchModule,
		ListingsModule,
		LibraryModule,
		LetterboxdModule,
		RecommendationsModule,
		JourneysModule,
		ExpertsModule,
		NotificationsModule,
		ConsoleModule
	]
})
export class AppModule {
	static register(dependencies: ServerDependencies): DynamicModule {
		const dataSourceOptions = createDataSourceOptions(dependencies.settings.DATABASE_URL)
		return {
			module: AppModule,
			imports: [
				TypeOrmModule.forRoot({ ...dataSourceOptions, autoLoadEntities: true }),
				PlatformModule.register(dependencies)
			]
		}
	}
}
