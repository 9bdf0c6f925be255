import { hash } from 'node:crypto'
import { Inject, Injectable, Logger } from '@nestjs/common'
import { InjectRepository } from '@nestjs/typeorm'
import { type AppleCredential, type AppleSignIn, emailSchema, type SignInResult } from '@sahra/contract'
import { CompactEncrypt, compactDecrypt } from 'jose'
import { LessThanOrEqual, Repository } from 'typeorm'
import { SessionsService } from '../auth/sessions.service.ts'
import { getErrorCode, UNIQUE_VIOLATION } from '../database/database-errors.ts'
import { ApiError } from '../http/api-error.ts'
import { JobsService } from '../jobs/jobs.service.ts'
import { Clock, SECOND_MS } from '../platform/clock.ts'
import { computeHmac } from '../platform/hmac.ts'
import { type Settings, SETTINGS } from '../settings/settings.ts'
import { UserEntity } from '../users/user.entity.ts'
import { type Account, UsersService } from '../users/users.service.ts'
import { APPLE_UNREACHABLE, INVALID_APPLE_CREDENTIAL } from './account-errors.ts'
import { AppleIdClient, type IdentityClaims } from './apple-id.client.ts'
import { AppleIdentityEntity } from './apple-identity.entity.ts'
import { AppleNonceEntity } from './apple-nonce.entity.ts'

const REVOCATION_JOB = 'revoke-apple-token'

type Revocation = Pick<AppleIdentityEntity, 'encryptedRefreshToken'>

@Injectable()
export class AppleSignInService {
	private readonly logger = new Logger(AppleSignInService.name)
	private readonly encryptionKey: Uint8Array

	constructor(
		@Inject(SETTINGS) settings: Settings,
		@InjectRepository(AppleIdentityEntity) private readonly identities: Repository<AppleIdentityEntity>,
		@InjectRepository(AppleNonceEntity) private readonly nonces: Repository<AppleNonceEntity>,
		@InjectRepository(UserEntity) private readonly userRows: Repository<UserEntity>,
		private readonly appleId: AppleIdClient,
		private readonly sessions: SessionsService,
		private readonly users: UsersService,
		private readonly clock: Clock,
		private readonly jobs: JobsService
	) {
		this.encryptionKey = Buffer.from(computeHmac(settings.AUTH_SECRET, 'encryption-key', 'apple-token'), 'base64url')
		jobs.registerCleanup(() => nonces.delete({ expiresAt: LessThanOrEqual(clock.now()) }))
		jobs.registerJob<Revocation>({
			name: REVOCATION_JOB,
			// The delay doubles from 1 second, so the retries span more than 2 days.
			queueOptions: { retryLimit: 20, retryDelay: 1, retryBackoff: true },
			handler: async ({ encryptedRefreshToken }) => appleId.revokeToken(await this.decryptToken(encryptedRefreshToken))
		})
	}

	async signIn({ language, country, ...credential }: AppleSignIn): Promise<SignInResult> {
		const { claims, refreshToken } = await this.verifyCredential(credential)
		const account = await this.findOrCreateAccount(claims)
		const encryptedRefreshToken = await this.encryptToken(refreshToken)
		await this.identities.upsert({ subject: claims.sub, userId: account.userId, encryptedRefreshToken }, ['subject'])
		return this.sessions.createSession(account, { language, country })
	}

	/** Revokes in the background, so that an outage at Apple neither blocks a deletion nor loses the revocation. */
	async enqueueRevocations(userId: string): Promise<void> {
		for (const { encryptedRefreshToken } of await this.identities.findBy({ userId })) {
			await this.jobs.enqueueJob(REVOCATION_JOB, { encryptedRefreshToken } satisfies Revocation)
		}
	}

	private async verifyCredential(
		credential: AppleCredential
	): Promise<{ claims: IdentityClaims; refreshToken: string }> {
		const claims = await this.awaitApple(this.appleId.verifyIdentityToken(credential.identityToken))
		if (claims.nonce !== hash('sha256', credential.nonce)) throw new ApiError(INVALID_APPLE_CREDENTIAL)
		try {
			await this.nonces.insert({ nonceHash: claims.nonce, expiresAt: new Date(claims.exp * SECOND_MS) })
		} catch (error) {
			throw getErrorCode(error) === UNIQUE_VIOLATION ? new ApiError(INVALID_APPLE_CREDENTIAL) : error
		}
		const refreshToken = await this.awaitApple(this.appleId.exchangeCode(credential.authorizationCode, claims.sub))
		return { claims, refreshToken }
	}

	/** A known `sub` keeps its account whatever its address is now. A new one links only by a verified address. */
	private async findOrCreateAccount(claims: IdentityClaims): Promise<Account> {
		const identity = await this.identities.findOneBy({ subject: claims.sub })
		if (identity) return { userId: identity.userId, isNewUser: false }
		const email = claims.email_verified ? emailSchema.safeParse(claims.email).data : undefined
		if (email) return this.users.findOrCreateAccount({ email })
		const user = await this.userRows.save({ createdAt: this.clock.now() })
		return { userId: user.id, isNewUser: true }
	}

	/** Converts an outage during `request` to a 503. */
	private async awaitApple<Result>(request: Promise<Result>): Promise<Result> {
		try {
			return await request
		} catch (error) {
			if (error instanceof ApiError) throw error
			this.logger.warn(`Sign in with Apple request failed: ${String(error)}`)
			throw new ApiError(APPLE_UNREACHABLE)
		}
	}

	private encryptToken(token: string): Promise<string> {
		return new CompactEncrypt(Buffer.from(token))
			.setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
			.encrypt(this.encryptionKey)
	}

	private async decryptToken(encryptedToken: string): Promise<string> {
		const { plaintext } = await compactDecrypt(encryptedToken, this.encryptionKey)
		return Buffer.from(plaintext).toString()
	}
}
