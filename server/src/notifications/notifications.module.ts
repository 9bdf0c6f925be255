import { Module } from '@nestjs/common'
import { TypeOrmModule } from '@nestjs/typeorm'
import { RecommendationsModule } from '../recommendations/recommendations.module.ts'
import { UserEntity } from '../users/user.entity.ts'
import { DigestGenerator } from './digest/digest-generator.ts'
import { DigestMailer } from './digest/digest-mailer.ts'
import { DigestSubscriptionService } from './digest/digest-subscription.service.ts'
import { DigestController } from './digest/digest.controller.ts'
import { NoticeGenerator } from './notice-generator.ts'
import { NoticeEntity } from './notice.entity.ts'
import { NoticesController } from './notices.controller.ts'
import { NoticesService } from './notices.service.ts'
import { NotificationPrefEntity } from './notification-pref.entity.ts'
import { NotificationPrefsService } from './notification-prefs.service.ts'
import { PushDeviceEntity } from './push-device.entity.ts'
import { PushDevicesService } from './push-devices.service.ts'
import { PushController } from './push.controller.ts'
import { ThemedNightEntity } from './themed-night.entity.ts'
import { TitleArrivalEntity } from './title-arrival.entity.ts'

@Module({
	imports: [
		TypeOrmModule.forFeature([
			NoticeEntity,
			NotificationPrefEntity,
			PushDeviceEntity,
			ThemedNightEntity,
			TitleArrivalEntity,
			UserEntity
		]),
		RecommendationsModule
	],
	controllers: [DigestController, NoticesController, PushController],
	providers: [
		DigestGenerator,
		DigestMailer,
		DigestSubscriptionService,
		NoticeGenerator,
		NoticesService,
		NotificationPrefsService,
		PushDevicesService
	]
})
export class NotificationsModule {}
