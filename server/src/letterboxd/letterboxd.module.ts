import { Module } from '@nestjs/common'
import { TypeOrmModule } from '@nestjs/typeorm'
import { CatalogueStore } from '../catalogue/catalogue.store.ts'
import { LibraryEntryEntity } from '../library/library-entry.entity.ts'
import { LibraryModule } from '../library/library.module.ts'
import { UserEntity } from '../users/user.entity.ts'
import { LetterboxdExportService } from './export.service.ts'
import { LetterboxdImportJob } from './import.job.ts'
import { LetterboxdImportsService } from './imports.service.ts'
import { LetterboxdController } from './letterboxd.controller.ts'
import {
	LetterboxdImportEntity,
	LetterboxdImportFileEntity,
	ManualMatchEntity,
	UnmatchedItemEntity
} from './letterboxd.entities.ts'
import { FilmMatchingService } from './matching/film-matching.service.ts'
import { RematchJob } from './matching/rematch.job.ts'
import { TitleMatcher } from './matching/title-matcher.ts'

const createTitleMatcher = (catalogue: CatalogueStore): TitleMatcher => {
	const matcher = new TitleMatcher(catalogue.titles)
	catalogue.addListener(changes => matcher.applyChanges(changes))
	return matcher
}

@Module({
	imports: [
		TypeOrmModule.forFeature([
			LetterboxdImportEntity,
			LetterboxdImportFileEntity,
			UnmatchedItemEntity,
			ManualMatchEntity,
			LibraryEntryEntity,
			UserEntity
		]),
		LibraryModule
	],
	controllers: [LetterboxdController],
	providers: [
		{ provide: TitleMatcher, inject: [CatalogueStore], useFactory: createTitleMatcher },
		FilmMatchingService,
		RematchJob,
		LetterboxdImportJob,
		LetterboxdImportsService,
		LetterboxdExportService
	]
})
export class LetterboxdModule {}
