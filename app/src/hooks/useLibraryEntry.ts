import { useAppSelector } from '@store'
import { type LocalEntry, selectLibraryEntry } from '@store/library'
import { isEqual } from 'es-toolkit/predicate'

/** Compares by value, because an entry with a queued edit is recomputed whenever the queue changes. */
export const useLibraryEntry = (titleId: string): LocalEntry | undefined =>
	useAppSelector(state => selectLibraryEntry(state, titleId), isEqual)
