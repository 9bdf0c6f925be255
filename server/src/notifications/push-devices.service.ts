import { Injectable } from '@nestjs/common'
import { InjectRepository } from '@nestjs/typeorm'
import {
	NOTICE_KINDS,
	type NoticeKind,
	type Page,
	type PushMessage,
	type PushReceipt,
	type User
} from '@sahra/contract'
import { In, LessThan, MoreThan, Not, Repository } from 'typeorm'
import { hashToken } from '../auth/sessions.service.ts'
import type { AuthenticatedUser } from '../http/api-request.ts'
import { addMilliseconds, Clock, DAY_MS } from '../platform/clock.ts'
import { isDaytime } from './notice-schedule.ts'
import { NoticesService } from './notices.service.ts'
import { PushDeviceEntity } from './push-device.entity.ts'
import { createPushMessages } from './push-messages.ts'

/** An older notice appears only in the list in the app. */
export const MAX_PUSH_AGE_MS = 3 * DAY_MS

/** Binds token $1 to session $2 of user $3. A repeated registration keeps the delivery position. */
const REGISTER_DEVICE_QUERY = `
	INSERT INTO push_devices AS device (token_hash, session_id, last_notice_id)
	SELECT $1, $2, coalesce(max(id), 0) FROM notices WHERE user_id = $3
	ON CONFLICT (token_hash) DO UPDATE SET session_id = $2, last_notice_id = excluded.last_notice_id
	WHERE device.session_id <> $2`

const DEVICE_OWNER_QUERY = `
	SELECT users.id, language, users.country, last_notice_id AS "lastNoticeId",
		ARRAY(
			SELECT kind FROM unnest($3::text[]) AS kind, list_notice_recipients(kind, $2) AS recipient
			WHERE recipient.user_id = users.id
		) AS "enabledKinds"
	FROM push_devices JOIN sessions ON sessions.id = session_id JOIN users ON users.id = sessions.user_id
	WHERE token_hash = $1 AND refresh_expires_at > $2`

interface DeviceOwner extends Pick<User, 'id' | 'language' | 'country'> {
	lastNoticeId: string
	enabledKinds: NoticeKind[]
}

@Injectable()
export class PushDevicesService {
	constructor(
		@InjectRepository(PushDeviceEntity) private readonly devices: Repository<PushDeviceEntity>,
		private readonly notices: NoticesService,
		private readonly clock: Clock
	) {}

	/** Makes `token` the only token of the user's session, and takes it from any other session. */
	async registerDevice({ id, sessionId }: AuthenticatedUser, token: string): Promise<void> {
		const tokenHash = hashToken(token)
		await this.devices.delete({ sessionId, tokenHash: Not(tokenHash) })
		await this.devices.query(REGISTER_DEVICE_QUERY, [tokenHash, sessionId, id])
	}

	/** Lists the messages that the device has not confirmed. It is empty at night and for an unknown `token`. */
	async listMessages(token: string): Promise<Page<PushMessage>> {
		const now = this.clock.now()
		const [owner] = await this.devices.query<DeviceOwner[]>(DEVICE_OWNER_QUERY, [hashToken(token), now, NOTICE_KINDS])
		if (!owner || !isDaytime(now, owner.country)) return { items: [], nextCursor: null }
		const notices = await this.notices.findNotices(owner, {
			id: MoreThan(owner.lastNoticeId),
			kind: In(owner.enabledKinds),
			isRead: false,
			createdAt: MoreThan(addMilliseconds(now, -MAX_PUSH_AGE_MS))
		})
		return { items: createPushMessages(notices, owner.language), nextCursor: null }
	}

	async confirmDelivery({ token, noticeId }: PushReceipt): Promise<void> {
		await this.devices.update(
			{ tokenHash: hashToken(token), lastNoticeId: LessThan(noticeId) },
			{ lastNoticeId: noticeId }
		)
	}
}
