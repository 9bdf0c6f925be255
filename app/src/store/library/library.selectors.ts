import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit'
import {
	convertEditToChange,
	EMPTY_LIBRARY_STATE,
	getTitleName,
	type Language,
	type LibraryList,
	type LibraryState,
	LIST_DATE_FIELDS,
	mergeLibraryChange
} from '@sahra/contract'
import type { RootState } from '@store'
import { sumBy } from 'es-toolkit/math'
import { isEqual } from 'es-toolkit/predicate'
import { getShardIndex, upsertEntries } from './library.shards'
import { createIncrementalSorter, type SortItem } from './library.sorting'
import type { LocalEntry, Shard } from './library.types'

export type LibrarySort = 'date' | 'title'

export interface LibraryView {
	list: LibraryList | 'favourite' | 'notInterested'
	sort: LibrarySort
	/** Limits the view to titles that stream on one of these services. */
	serviceIds?: string[]
}

export const selectPendingEditCount = (state: RootState): number => state.library.queue.length
export const selectIsLibrarySyncing = (state: RootState): boolean => state.library.isSyncing
export const selectHasLibrarySyncFailed = (state: RootState): boolean => state.library.failureCount > 0
/** Null until this device has a complete copy of the library. */
export const selectLibrarySyncedAt = (state: RootState): number | null => state.library.checkpoint?.syncedAt ?? null

/** The server's entries with the queued edits applied. A refused edit is reverted by leaving the queue. */
const selectOptimisticShards = createSelector(
	[(state: RootState) => state.library.shards, (state: RootState) => state.library.queue],
	(shards, queue) => {
		const editedEntries = new Map<string, LocalEntry>()
		for (const { title, edit } of queue) {
			const emptyEntry = { ...EMPTY_LIBRARY_STATE, titleId: title.id, title }
			const entry = editedEntries.get(title.id) ?? shards[getShardIndex(title.id)][title.id] ?? emptyEntry
			editedEntries.set(title.id, mergeLibraryChange(entry, convertEditToChange(edit)))
		}
		return upsertEntries(shards, [...editedEntries.values()])
	}
)

/** A `titleId` from a link can be any text, for which there is no shard. */
export const selectLibraryEntry = (state: RootState, titleId: string): LocalEntry | undefined =>
	selectOptimisticShards(state)[getShardIndex(titleId)]?.[titleId]

export const selectLibraryFields = (state: RootState, titleId: string): LibraryState =>
	selectLibraryEntry(state, titleId) ?? EMPTY_LIBRARY_STATE

export const selectTasteTitleCount = createSelector([selectOptimisticShards], shards =>
	sumBy(
		shards.flatMap(shard => Object.values(shard)),
		entry => Number(entry.watched || entry.rating !== null)
	)
)

/** Returns an ISO timestamp in UTC, which sorts as text, or an empty string when the date is unknown. */
const getDateKey = (entry: LocalEntry, list: LibraryView['list']): string =>
	list === 'favourite' || list === 'notInterested'
		? new Date(entry.editTimes[list] ?? 0).toISOString()
		: (entry[LIST_DATE_FIELDS[list]] ?? '')

const compareDescending = (first: string, second: string): number => Number(first < second) - Number(first > second)

/** The selector returns the same array until the membership or a sort key of `view` changes. */
export const createTitleIdsSelector = (
	{ list, sort, serviceIds }: LibraryView,
	language: Language
): ((state: RootState) => string[]) => {
	const collator = new Intl.Collator(language, { numeric: true })
	const sortIds = createIncrementalSorter(
		sort === 'title' ? (first, second) => collator.compare(first, second) : compareDescending
	)
	const isListed = (entry: LocalEntry): boolean =>
		Boolean(entry[list]) &&
		(!serviceIds || entry.title.services.some(({ serviceId }) => serviceIds.includes(serviceId)))
	const getSortKey = (entry: LocalEntry): string =>
		sort === 'title' ? getTitleName(entry.title, language) : getDateKey(entry, list)

	// An edit replaces one shard, so only that shard is scanned and compared.
	const listSortItems = weakMapMemoize((shard: Shard) =>
		Object.values(shard)
			.filter(isListed)
			.map((entry): SortItem => [entry.titleId, getSortKey(entry)])
	)
	const sortShardItems = lruMemoize((itemsByShard: SortItem[][]) => sortIds(new Map(itemsByShard.flat())), isEqual)
	return createSelector([selectOptimisticShards], shards => sortShardItems(shards.map(shard => listSortItems(shard))))
}
