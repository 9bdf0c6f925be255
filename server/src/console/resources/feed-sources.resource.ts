import { feedSourceInputSchema, feedSourceSchema } from '@sahra/contract'
import type { z } from 'zod'
import { FeedSourceEntity } from '../../listings/feeds/feed-source.entity.ts'
import type { ResourceDefinition } from '../records/resource-definition.ts'

export const FEED_SOURCES_RESOURCE: ResourceDefinition<FeedSourceEntity, z.infer<typeof feedSourceInputSchema>> = {
	name: 'feed-sources',
	entity: FeedSourceEntity,
	inputSchema: feedSourceInputSchema,
	recordSchema: feedSourceSchema,
	sortFields: ['name', 'country', 'lastRunAt'],
	filterSchemas: { kind: feedSourceInputSchema.shape.kind, country: feedSourceInputSchema.shape.country },
	searchFields: { name: 'substring' },
	// `url` can contain an access key.
	redactedFields: ['url', 'lastResult', 'lastError'],
	getLabel: source => ({ ar: source.name, en: source.name }),
	getValues: input => input
}
