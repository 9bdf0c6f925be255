import { Module } from '@nestjs/common'
import { TypeOrmModule } from '@nestjs/typeorm'
import { LibraryEntryEntity } from './library-entry.entity.ts'

@Module({ imports: [TypeOrmModule.forFeature([LibraryEntryEntity])] })
export class LibraryModule {}
