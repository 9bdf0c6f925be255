import { Inject, Injectable } from '@nestjs/common'
import { InjectRepository } from '@nestjs/typeorm'
import type { Language } from '@sahra/contract'
import { Repository } from 'typeorm'
import { z } from 'zod'
import { hashToken } from '../../auth/sessions.service.ts'
import { ApiError, NOT_FOUND } from '../../http/api-error.ts'
import { computeHmac } from '../../platform/hmac.ts'
import { type Settings, SETTINGS } from '../../settings/settings.ts'
import { UserEntity } from '../../users/user.entity.ts'
import { NotificationPrefsService } from '../notification-prefs.service.ts'
import { renderUnsubscribedPage, renderUnsubscribePage } from './digest-pages.ts'

export const unsubscribeParamsSchema = z.object({ userId: z.uuid(), signature: z.string() })
export type UnsubscribeParams = z.infer<typeof unsubscribeParamsSchema>

/** Unsubscribes from the digest without a session. The link's signature is the credential and does not expire. */
@Injectable()
export class DigestSubscriptionService {
	constructor(
		@Inject(SETTINGS) private readonly settings: Settings,
		@InjectRepository(UserEntity) private readonly users: Repository<UserEntity>,
		private readonly prefs: NotificationPrefsService
	) {}

	getUnsubscribeUrl(userId: string): string {
		return `${this.settings.PUBLIC_URL}/digest/unsubscribe/${userId}/${this.signUserId(userId)}`
	}

	/** Changes nothing, because mail scanners follow links. */
	async renderConfirmation(params: UnsubscribeParams): Promise<string> {
		return renderUnsubscribePage(await this.verifyLink(params))
	}

	async unsubscribeUser(params: UnsubscribeParams): Promise<string> {
		const language = await this.verifyLink(params)
		await this.prefs.updatePrefs(params.userId, { weeklyDigest: false })
		return renderUnsubscribedPage(language)
	}

	/** Returns the language of the link's user, or throws a 404. */
	private async verifyLink({ userId, signature }: UnsubscribeParams): Promise<Language> {
		// Comparing hashes keeps the comparison time independent of the expected signature.
		const isAuthentic = hashToken(signature) === hashToken(this.signUserId(userId))
		const user = isAuthentic && (await this.users.findOneBy({ id: userId }))
		if (!user) throw new ApiError(NOT_FOUND)
		return user.language
	}

	private signUserId(userId: string): string {
		return computeHmac(this.settings.AUTH_SECRET, 'digest-unsubscribe', userId)
	}
}
