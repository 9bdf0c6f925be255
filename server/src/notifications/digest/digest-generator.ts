import { setImmediate } from 'node:timers/promises'
import { Injectable } from '@nestjs/common'
import { COUNTRIES, type Country } from '@sahra/contract'
import { partition } from 'es-toolkit/array'
import { DataSource } from 'typeorm'
import { JobsService } from '../../jobs/jobs.service.ts'
import { Clock } from '../../platform/clock.ts'
import { RecommendationsService } from '../../recommendations/recommendations.service.ts'
import type { ViewerAccount } from '../../recommendations/viewer.loader.ts'
import { insertNotices } from '../insert-notices.ts'
import { getDueDigestDate } from '../notice-schedule.ts'

const DIGEST_TITLE_COUNT = 5
/** A title from one of this many previous digests is repeated only when there are too few others. */
const RECENT_DIGEST_COUNT = 3
const BATCH_SIZE = 500
const MIN_UUID = '00000000-0000-0000-0000-000000000000'

/** Selects the next subscribers of country $2 after user $4 who have no digest for the date $3. */
const PENDING_RECIPIENTS_QUERY = `
	SELECT id, users.country, users.service_ids AS "serviceIds", library_version AS "libraryVersion",
		ARRAY(SELECT critic_id FROM follows WHERE follows.user_id = users.id) AS "followedCriticIds",
		ARRAY(
			SELECT unnest(title_ids) FROM (
				SELECT title_ids FROM notices WHERE notices.user_id = users.id AND kind = 'digest'
				ORDER BY notices.id DESC LIMIT ${RECENT_DIGEST_COUNT}
			) AS recent
		) AS "recentTitleIds"
	FROM list_notice_recipients('digest', $1) AS recipient JOIN users ON users.id = recipient.user_id
	WHERE recipient.country = $2 AND recipient.user_id > $4
		AND NOT EXISTS (SELECT FROM notices WHERE digest_date = $3 AND notices.user_id = users.id)
	ORDER BY recipient.user_id LIMIT ${BATCH_SIZE}`

const INSERT_DIGESTS_QUERY = `
	INSERT INTO notices (user_id, kind, title_ids, digest_date, mail_due_at, created_at)
	SELECT users.id, 'digest', "titleIds", $2, CASE WHEN email IS NOT NULL THEN $3::timestamptz END, $3
	FROM json_to_recordset($1) AS digest("userId" uuid, "titleIds" bigint[]) JOIN users ON users.id = "userId"
	WHERE cardinality("titleIds") > 0
	ON CONFLICT DO NOTHING`

interface DigestRecipient extends ViewerAccount {
	recentTitleIds: string[]
}

/** Creates each subscriber's weekly digest. A unique index on the user and the date makes every run idempotent. */
@Injectable()
export class DigestGenerator {
	constructor(
		private readonly dataSource: DataSource,
		private readonly recommendations: RecommendationsService,
		private readonly clock: Clock,
		jobs: JobsService
	) {
		jobs.registerJob({ name: 'generate-digests', cron: '0 * * * *', handler: () => this.generateDigests() })
	}

	async generateDigests(): Promise<void> {
		for (const country of COUNTRIES) {
			const digestDate = getDueDigestDate(this.clock.now(), country)
			if (digestDate) await this.generateCountryDigests(country, digestDate)
		}
	}

	private async generateCountryDigests(country: Country, digestDate: string): Promise<void> {
		const listRecipients = (afterUserId: string): Promise<DigestRecipient[]> =>
			this.dataSource.query(PENDING_RECIPIENTS_QUERY, [this.clock.now(), country, digestDate, afterUserId])

		let recipients = await listRecipients(MIN_UUID)
		while (recipients.length > 0) {
			await this.insertDigests(recipients, digestDate)
			recipients = await listRecipients(recipients[recipients.length - 1].id)
		}
	}

	private async selectTitleIds({ recentTitleIds, ...account }: DigestRecipient): Promise<string[]> {
		const picks = await this.recommendations.listTopPicks(account, DIGEST_TITLE_COUNT + recentTitleIds.length)
		const [repeatedPicks, newPicks] = partition(picks, title => recentTitleIds.includes(title.id))
		return [...newPicks, ...repeatedPicks].slice(0, DIGEST_TITLE_COUNT).map(title => title.id)
	}

	private async insertDigests(recipients: DigestRecipient[], digestDate: string): Promise<void> {
		const digests = []
		for (const recipient of recipients) {
			digests.push({ userId: recipient.id, titleIds: await this.selectTitleIds(recipient) })
			// Ranking a cached viewer performs no I/O, so the loop must yield to requests explicitly.
			await setImmediate()
		}
		await insertNotices(this.dataSource.manager, INSERT_DIGESTS_QUERY, [
			JSON.stringify(digests),
			digestDate,
			this.clock.now()
		])
	}
}
