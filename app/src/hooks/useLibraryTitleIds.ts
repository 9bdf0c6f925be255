import { useFormatter } from '@i18n'
import { useAppSelector } from '@store'
import { createTitleIdsSelector, type LibraryView } from '@store/library'
import { useMemo } from 'react'

/** Returns the sorted title ids of a view. An edit that leaves them unchanged does not re-render the caller. */
export const useLibraryTitleIds = ({ list, sort, serviceIds }: LibraryView): string[] => {
	const { language } = useFormatter()
	return useAppSelector(
		useMemo(() => createTitleIdsSelector({ list, sort, serviceIds }, language), [list, sort, serviceIds, language])
	)
}
