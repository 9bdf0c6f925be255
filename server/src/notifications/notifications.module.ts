import { Module } from '@nestjs/common'
import { TypeOrmModule } from '@nestjs/typeorm'
import { ThemedNightEntity } from './themed-night.entity.ts'

@Module({
	imports: [TypeOrmModule.forFeature([ThemedNightEntity])]
})
export class NotificationsModule {}
