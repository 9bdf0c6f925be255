import { Inject, Injectable, Logger } from '@nestjs/common'
import type { User } from '@sahra/contract'
import { DataSource } from 'typeorm'
import { getErrorCode } from '../../database/database-errors.ts'
import { JobsService } from '../../jobs/jobs.service.ts'
import { MailSender } from '../../mail/mail-sender.ts'
import { addMilliseconds, Clock, HOUR_MS } from '../../platform/clock.ts'
import { type Settings, SETTINGS } from '../../settings/settings.ts'
import { listDaytimeCountries } from '../notice-schedule.ts'
import { NoticeEntity } from '../notice.entity.ts'
import { NoticesService } from '../notices.service.ts'
import { composeDigestMail } from './digest-mail.ts'
import { DigestSubscriptionService } from './digest-subscription.service.ts'

const CONCURRENT_MAIL_COUNT = 8
export const MAIL_RETRY_DELAY_MS = HOUR_MS

/** A mail is claimed before it is sent, so a crash can lose one batch but cannot send a duplicate. */
const CLAIM_MAILS_QUERY = `
	WITH due AS (
		SELECT id FROM notices JOIN list_notice_recipients('digest', $1) USING (user_id)
		WHERE mail_due_at <= $1 AND created_at > $1 - interval '2 days' AND country = ANY($2::text[])
		ORDER BY mail_due_at LIMIT ${CONCURRENT_MAIL_COUNT} FOR UPDATE OF notices SKIP LOCKED
	), claimed AS (
		UPDATE notices SET mail_due_at = NULL WHERE id IN (SELECT id FROM due) RETURNING id, user_id
	)
	SELECT users.id, email, language, country, claimed.id AS "noticeId"
	FROM claimed JOIN users ON users.id = user_id WHERE email IS NOT NULL`

interface MailRecipient extends Pick<User, 'id' | 'language' | 'country'> {
	email: string
	noticeId: string
}

@Injectable()
export class DigestMailer {
	private readonly logger = new Logger(DigestMailer.name)

	constructor(
		@Inject(SETTINGS) private readonly settings: Settings,
		private readonly dataSource: DataSource,
		private readonly notices: NoticesService,
		private readonly subscription: DigestSubscriptionService,
		private readonly mail: MailSender,
		private readonly clock: Clock,
		jobs: JobsService
	) {
		jobs.registerJob({
			name: 'mail-digests',
			cron: '*/5 * * * *',
			queueOptions: { expireInMinutes: 240 },
			handler: () => this.sendDueMails()
		})
	}

	/** Sends until nothing is due or a whole batch fails, which indicates an SMTP outage. */
	async sendDueMails(): Promise<void> {
		let results: boolean[]
		do {
			const now = this.clock.now()
			const recipients = await this.dataSource.query<MailRecipient[]>(CLAIM_MAILS_QUERY, [
				now,
				listDaytimeCountries(now)
			])
			results = await Promise.all(recipients.map(recipient => this.sendMail(recipient)))
		} while (results.includes(true))
	}

	/** Returns whether the mail was sent. A failed mail is rescheduled. */
	private async sendMail(recipient: MailRecipient): Promise<boolean> {
		const { noticeId, email, language } = recipient
		try {
			const { titles } = await this.notices.getNotice(recipient, noticeId)
			const links = {
				publicUrl: this.settings.PUBLIC_URL,
				unsubscribeUrl: this.subscription.getUnsubscribeUrl(recipient.id)
			}
			await this.mail.sendMail({ to: email, ...composeDigestMail(titles, language, links) })
			return true
		} catch (error) {
			// An SMTP error's message can contain the address, so only its code is logged.
			this.logger.warn(`Sending the digest of notice ${noticeId} failed with code "${getErrorCode(error)}"`)
			const mailDueAt = addMilliseconds(this.clock.now(), MAIL_RETRY_DELAY_MS)
			await this.dataSource.manager.update(NoticeEntity, noticeId, { mailDueAt })
			return false
		}
	}
}
