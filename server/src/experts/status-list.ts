import type { EntityManager } from 'typeorm'

export interface StatusListQuery<Status> {
	/** Omit it to list every status. */
	status?: Status
	offset: number
	limit: number
}

export interface CountedList<Item> {
	items: Item[]
	total: number
}

/** Returns one page and the total row count of `source.sql`, which must select a `status` column. */
export const queryStatusList = async <Item extends { status: string }>(
	manager: EntityManager,
	source: { sql: string; orderBy: string },
	{ status, offset, limit }: StatusListQuery<Item['status']>
): Promise<CountedList<Item>> => {
	const [list] = await manager.query<[CountedList<Item>]>(
		`WITH matches AS NOT MATERIALIZED (SELECT * FROM (${source.sql}) AS source WHERE $1::text IS NULL OR status = $1)
		SELECT (SELECT count(*)::int FROM matches) AS total,
			ARRAY(SELECT to_json(matches) FROM matches ORDER BY ${source.orderBy} OFFSET $2 LIMIT $3) AS items`,
		[status ?? null, offset, limit]
	)
	return list
}
