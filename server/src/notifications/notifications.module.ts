import { Module } from '@nestjs/common'
import { TypeOrmModule } from '@nestjs/typeorm'
import { ThemedNightEntity } from './themed-night.entity.ts'
import { ThemedNightsService } from './themed-nights.service.ts'

@Module({
	imports: [TypeOrmModule.forFeature([ThemedNightEntity])],
	providers: [ThemedNightsService],
	exports: [ThemedNightsService]
})
export class NotificationsModule {}
