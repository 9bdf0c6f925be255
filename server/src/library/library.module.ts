import { Module } from '@nestjs/common'
import { TypeOrmModule } from '@nestjs/typeorm'
import { LibraryEntryEntity } from './library-entry.entity.ts'
import { LibrarySyncService } from './library-sync.service.ts'
import { LibraryController } from './library.controller.ts'
import { LibraryService } from './library.service.ts'
import { TasteController } from './taste.controller.ts'
import { TasteService } from './taste.service.ts'

@Module({
	imports: [TypeOrmModule.forFeature([LibraryEntryEntity])],
	controllers: [LibraryController, TasteController],
	providers: [LibraryService, LibrarySyncService, TasteService],
	exports: [LibraryService]
})
export class LibraryModule {}
