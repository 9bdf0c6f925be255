import { hash, randomBytes } from 'node:crypto'
import { Inject, Injectable } from '@nestjs/common'
import { InjectRepository } from '@nestjs/typeorm'
import type { SignInLocale, SignInResult, TokenPair } from '@sahra/contract'
import { LessThanOrEqual, MoreThan, Repository } from 'typeorm'
import { PreparedStatements } from '../database/prepared-statements.ts'
import { ApiError, UNAUTHORIZED } from '../http/api-error.ts'
import type { AuthenticatedUser } from '../http/api-request.ts'
import { JobsService } from '../jobs/jobs.service.ts'
import { addMilliseconds, Clock, DAY_MS, MINUTE_MS } from '../platform/clock.ts'
import { computeHmac } from '../platform/hmac.ts'
import { type Settings, SETTINGS } from '../settings/settings.ts'
import type { UserEntity } from '../users/user.entity.ts'
import { mapUser } from '../users/user.mapper.ts'
import { type Account, UsersService } from '../users/users.service.ts'
import { SessionEntity } from './session.entity.ts'

export const SESSION_TOKEN_TTL_MS = 15 * MINUTE_MS
export const REFRESH_TOKEN_TTL_MS = 180 * DAY_MS

const SESSION_USER_QUERY = `
	SELECT users.id, email, phone, display_name AS "displayName", language, country, tier,
		tier_expires_at AS "tierExpiresAt", expert_verified AS "expertVerified", is_editor AS "isEditor",
		service_ids AS "serviceIds", library_version AS "libraryVersion", created_at AS "createdAt",
		sessions.id AS "sessionId", previous_refresh_token_hash IS NOT NULL AS "isRotationUnconfirmed",
		ARRAY(SELECT critic_id FROM follows WHERE follows.user_id = users.id) AS "followedCriticIds"
	FROM sessions JOIN users ON users.id = sessions.user_id
	WHERE session_token_hash = $1 AND session_expires_at > $2`

interface SessionUserRow extends UserEntity {
	sessionId: string
	isRotationUnconfirmed: boolean
	followedCriticIds: string[]
}

type TokenColumns = Pick<
	SessionEntity,
	'sessionTokenHash' | 'sessionExpiresAt' | 'refreshTokenHash' | 'refreshExpiresAt'
>

export const hashToken = (token: string): string => hash('sha256', token, 'base64url')

@Injectable()
export class SessionsService {
	constructor(
		@Inject(SETTINGS) private readonly settings: Settings,
		@InjectRepository(SessionEntity) private readonly sessions: Repository<SessionEntity>,
		private readonly statements: PreparedStatements,
		private readonly users: UsersService,
		private readonly clock: Clock,
		jobs: JobsService
	) {
		jobs.registerCleanup(() => sessions.delete({ refreshExpiresAt: LessThanOrEqual(clock.now()) }))
	}

	/** Completes any sign-in method: stores the onboarding choices and issues the first token pair. */
	async createSession({ userId, isNewUser }: Account, { language, country }: SignInLocale): Promise<SignInResult> {
		const user = await this.users.updateUser(userId, { language, country })
		const tokens = this.deriveTokenPair(randomBytes(32).toString('base64url'))
		await this.sessions.insert({ userId, ...this.getTokenColumns(tokens) })
		return { ...tokens, user, isNewUser }
	}

	/** The new pair is derived from `refreshToken`, so a retry after a lost response yields the same pair. */
	async rotateTokens(refreshToken: string): Promise<TokenPair> {
		const tokens = this.deriveTokenPair(refreshToken)
		const tokenHash = hashToken(refreshToken)
		const refreshExpiresAt = MoreThan(this.clock.now())
		const { affected } = await this.sessions.update(
			[
				{ refreshTokenHash: tokenHash, refreshExpiresAt },
				{ previousRefreshTokenHash: tokenHash, refreshExpiresAt }
			],
			{ ...this.getTokenColumns(tokens), previousRefreshTokenHash: tokenHash }
		)
		if (!affected) throw new ApiError(UNAUTHORIZED)
		return tokens
	}

	async authenticateToken(sessionToken: string): Promise<AuthenticatedUser> {
		const now = this.clock.now()
		const sessionTokenHash = hashToken(sessionToken)
		const [row] = await this.statements.query<SessionUserRow[]>(SESSION_USER_QUERY, [sessionTokenHash, now])
		if (!row) throw new ApiError(UNAUTHORIZED)
		if (row.isRotationUnconfirmed) await this.sessions.update({ sessionTokenHash }, { previousRefreshTokenHash: null })
		const { sessionId, followedCriticIds, libraryVersion } = row
		return { sessionId, followedCriticIds, libraryVersion, ...mapUser(row, now) }
	}

	async deleteSession(sessionId: string): Promise<void> {
		await this.sessions.delete(sessionId)
	}

	private deriveTokenPair(seed: string): TokenPair {
		return {
			sessionToken: computeHmac(this.settings.AUTH_SECRET, 'session-token', seed),
			refreshToken: computeHmac(this.settings.AUTH_SECRET, 'refresh-token', seed)
		}
	}

	private getTokenColumns(tokens: TokenPair): TokenColumns {
		const now = this.clock.now()
		return {
			sessionTokenHash: hashToken(tokens.sessionToken),
			sessionExpiresAt: addMilliseconds(now, SESSION_TOKEN_TTL_MS),
			refreshTokenHash: hashToken(tokens.refreshToken),
			refreshExpiresAt: addMilliseconds(now, REFRESH_TOKEN_TTL_MS)
		}
	}
}
