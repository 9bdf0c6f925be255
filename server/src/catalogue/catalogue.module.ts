import { Global, Module } from '@nestjs/common'
import { TypeOrmModule } from '@nestjs/typeorm'
import { CatalogueLoader } from './catalogue.loader.ts'
import { CatalogueStore } from './catalogue.store.ts'
import { CriticEntity } from './critic.entity.ts'
import { TitleEntity } from './title.entity.ts'

@Global()
@Module({
	imports: [TypeOrmModule.forFeature([TitleEntity, CriticEntity])],
	providers: [CatalogueLoader, CatalogueStore],
	exports: [CatalogueStore]
})
export class CatalogueModule {}
