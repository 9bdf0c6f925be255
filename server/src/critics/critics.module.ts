import { Module } from '@nestjs/common'
import { TypeOrmModule } from '@nestjs/typeorm'
import { ReviewsModule } from '../reviews/reviews.module.ts'
import { CriticsController } from './critics.controller.ts'
import { CriticsService } from './critics.service.ts'
import { FollowEntity } from './follow.entity.ts'

@Module({
	imports: [TypeOrmModule.forFeature([FollowEntity]), ReviewsModule],
	controllers: [CriticsController],
	providers: [CriticsService]
})
export class CriticsModule {}
