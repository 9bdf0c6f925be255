import { Injectable } from '@nestjs/common'
import { InjectRepository } from '@nestjs/typeorm'
import { type NotificationPrefs, notificationPrefsSchema } from '@sahra/contract'
import { Repository } from 'typeorm'
import { NotificationPrefEntity } from './notification-pref.entity.ts'

const DEFAULT_PREFS: NotificationPrefs = {
	streamingAlerts: true,
	cinemaAlerts: true,
	themedNights: true,
	weeklyDigest: true
}

@Injectable()
export class NotificationPrefsService {
	constructor(@InjectRepository(NotificationPrefEntity) private readonly prefs: Repository<NotificationPrefEntity>) {}

	async getPrefs(userId: string): Promise<NotificationPrefs> {
		const prefs = await this.prefs.findOneBy({ userId })
		return prefs ? notificationPrefsSchema.parse(prefs) : DEFAULT_PREFS
	}

	async updatePrefs(userId: string, update: Partial<NotificationPrefs>): Promise<NotificationPrefs> {
		await this.prefs.upsert({ ...update, userId }, ['userId'])
		return this.getPrefs(userId)
	}
}
