import { randomInt } from 'node:crypto'
import { Inject, Injectable, Logger } from '@nestjs/common'
import { InjectRepository } from '@nestjs/typeorm'
import { type CodeSent, type Language, SIGN_IN_CODE_LENGTH } from '@sahra/contract'
import { LessThan, LessThanOrEqual, MoreThan, Repository } from 'typeorm'
import { getErrorCode } from '../database/database-errors.ts'
import { ApiError, type ErrorDefinition } from '../http/api-error.ts'
import { JobsService } from '../jobs/jobs.service.ts'
import { type MailMessage, MailSender } from '../mail/mail-sender.ts'
import { addMilliseconds, Clock, DAY_MS, HOUR_MS, MINUTE_MS } from '../platform/clock.ts'
import { computeHmac } from '../platform/hmac.ts'
import { type RateLimit, RateLimiter } from '../platform/rate-limiter.ts'
import { type Settings, SETTINGS } from '../settings/settings.ts'
import { SignInCodeEntity } from './sign-in-code.entity.ts'

const CODE_TTL_MINUTES = 10
const MAX_ATTEMPTS_PER_CODE = 5

const SENDS_PER_ADDRESS: RateLimit = { name: 'code-sends', maxCount: 5, windowMs: 15 * MINUTE_MS }
const DAILY_SENDS_PER_ADDRESS: RateLimit = { name: 'daily-code-sends', maxCount: 20, windowMs: DAY_MS }
// Mobile carriers put thousands of subscribers behind one IP address.
const SENDS_PER_IP: RateLimit = { name: 'ip-code-sends', maxCount: 1000, windowMs: HOUR_MS }
const ATTEMPTS_PER_IP: RateLimit = { name: 'ip-code-attempts', maxCount: 3000, windowMs: HOUR_MS }

const INVALID_CODE: ErrorDefinition = {
	status: 422,
	code: 'invalid_code',
	message: { ar: 'الرمز غير صحيح أو انتهت صلاحيته.', en: 'That code is wrong or has expired.' }
}

const CODE_NOT_SENT: ErrorDefinition = {
	status: 503,
	code: 'code_not_sent',
	message: { ar: 'تعذّر إرسال الرمز. حاول بعد قليل.', en: 'We could not send the code. Try again shortly.' }
}

const createCodeMessage = (to: string, code: string, language: Language): MailMessage =>
	language === 'ar'
		? {
				to,
				subject: 'رمز دخولك إلى سهرة',
				text: `رمز دخولك إلى سهرة: ${code}\nصالح لمدة ${CODE_TTL_MINUTES} دقائق. لا تشاركه مع أحد.`
			}
		: {
				to,
				subject: 'Your Sahra code',
				text: `Your Sahra code: ${code}\nIt is valid for ${CODE_TTL_MINUTES} minutes. Do not share it.`
			}

/** One-time codes. `address` is the mail recipient: an e-mail address or an SMS gateway address. */
@Injectable()
export class SignInCodesService {
	private readonly logger = new Logger(SignInCodesService.name)

	constructor(
		@Inject(SETTINGS) private readonly settings: Settings,
		@InjectRepository(SignInCodeEntity) private readonly codes: Repository<SignInCodeEntity>,
		private readonly mail: MailSender,
		private readonly rateLimiter: RateLimiter,
		private readonly clock: Clock,
		jobs: JobsService
	) {
		jobs.registerCleanup(() => codes.delete({ expiresAt: LessThanOrEqual(clock.now()) }))
	}

	/** Mails a new code, which replaces any earlier code for `address`. */
	async sendCode(address: string, language: Language, ipAddress: string): Promise<CodeSent> {
		// The IP limit is checked first, so that a client past it cannot use up the limits of other addresses.
		await this.rateLimiter.countEvent(SENDS_PER_IP, ipAddress)
		await this.rateLimiter.countEvent(SENDS_PER_ADDRESS, address)
		await this.rateLimiter.countEvent(DAILY_SENDS_PER_ADDRESS, address)

		const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0')
		const expiresAt = addMilliseconds(this.clock.now(), CODE_TTL_MINUTES * MINUTE_MS)
		await this.codes.upsert({ ...this.computeHashes(address, code), attemptCount: 0, expiresAt }, ['addressHash'])
		try {
			await this.mail.sendMail(createCodeMessage(address, code, language))
		} catch (error) {
			// SMTP error messages quote the recipient, so only the code is logged.
			this.logger.warn(`SMTP delivery of a sign-in code failed with ${getErrorCode(error)}`)
			throw new ApiError(CODE_NOT_SENT)
		}
		return { expiresInSeconds: CODE_TTL_MINUTES * 60 }
	}

	/** Consumes the code for `address`, or throws a 422. Both statements are atomic under concurrent attempts. */
	async consumeCode(address: string, code: string, ipAddress: string): Promise<void> {
		await this.rateLimiter.countEvent(ATTEMPTS_PER_IP, ipAddress)
		const { addressHash, codeHash } = this.computeHashes(address, code)
		const attempt = await this.codes.increment(
			{ addressHash, attemptCount: LessThan(MAX_ATTEMPTS_PER_CODE), expiresAt: MoreThan(this.clock.now()) },
			'attemptCount',
			1
		)
		if (!attempt.affected) throw new ApiError(INVALID_CODE)
		const deletion = await this.codes.delete({ addressHash, codeHash })
		if (!deletion.affected) throw new ApiError(INVALID_CODE)
		await this.rateLimiter.resetCount(SENDS_PER_ADDRESS, address)
	}

	private computeHashes(address: string, code: string): Pick<SignInCodeEntity, 'addressHash' | 'codeHash'> {
		return {
			addressHash: computeHmac(this.settings.AUTH_SECRET, 'sign-in-address', address),
			codeHash: computeHmac(this.settings.AUTH_SECRET, 'sign-in-code', `${address}:${code}`)
		}
	}
}
