import { Module } from '@nestjs/common'
import { TypeOrmModule } from '@nestjs/typeorm'
import { FeedController } from './feed.controller.ts'
import { ReviewEntity } from './review.entity.ts'
import { ReviewsService } from './reviews.service.ts'

@Module({
	imports: [TypeOrmModule.forFeature([ReviewEntity])],
	controllers: [FeedController],
	providers: [ReviewsService],
	exports: [ReviewsService]
})
export class ReviewsModule {}
