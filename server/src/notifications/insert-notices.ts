import type { EntityManager } from 'typeorm'

const NOTICE_LOCK_NAME = 'sahra:notices'

/**
 * Runs `query`, which inserts notices, under a lock shared by all processes. Ids therefore commit in ascending order,
 * which PushDeviceEntity.lastNoticeId relies on.
 */
export const insertNotices = (manager: EntityManager, query: string, parameters: unknown[]): Promise<void> =>
	manager.transaction(async transaction => {
		await transaction.query('SELECT pg_advisory_xact_lock(hashtext($1))', [NOTICE_LOCK_NAME])
		await transaction.query(query, parameters)
	})
