import { Module } from '@nestjs/common'
import { ListingsModule } from '../listings/listings.module.ts'
import { ReviewsModule } from '../reviews/reviews.module.ts'
import { TitlesController } from './titles.controller.ts'
import { TitlesService } from './titles.service.ts'

@Module({ imports: [ListingsModule, ReviewsModule], controllers: [TitlesController], providers: [TitlesService] })
export class TitlesModule {}
