import { Button } from '@components/atoms'
import { Sheet, VerticalList } from '@components/molecules'
import { useFormatter } from '@i18n'
import { TrashIcon } from '@icons'
import { EMPTY_LIBRARY_STATE, type LibraryList, type TitleSummary } from '@sahra/contract'
import { useAppDispatch } from '@store'
import { editEntryWithToast, syncLibrary } from '@store/library'
import { type FC, type ReactElement, useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { LibraryActions } from './LibraryActions'
import { LibraryRow } from './LibraryRow'
import { LibraryPlaceholder } from './LibrarySyncStatus'

interface Props {
	list: LibraryList
	titleIds: string[]
	header: ReactElement
	emptyState: ReactElement
}

export const LibraryEntryList: FC<Props> = ({ list, titleIds, header, emptyState }) => {
	const { t } = useTranslation('library')
	const formatter = useFormatter()
	const dispatch = useAppDispatch()
	// The title outlives `isSheetOpen`, so the sheet keeps its content while it animates out.
	const [sheetTitle, setSheetTitle] = useState<TitleSummary | null>(null)
	const [isSheetOpen, setIsSheetOpen] = useState(false)

	const openOptions = useCallback((title: TitleSummary) => {
		setSheetTitle(title)
		setIsSheetOpen(true)
	}, [])

	const removeTitle = useCallback(
		(title: TitleSummary) => {
			const message = t(`removedFrom.${list}`, { name: formatter.getTitleName(title) })
			dispatch(editEntryWithToast({ title, fields: { [list]: EMPTY_LIBRARY_STATE[list] } }, message))
			setIsSheetOpen(false)
		},
		[dispatch, formatter, list, t]
	)

	return (
		<>
			<VerticalList
				data={titleIds}
				keyExtractor={titleId => titleId}
				renderItem={({ item }) => (
					<LibraryRow titleId={item} list={list} onRemove={removeTitle} onOpenOptions={openOptions} />
				)}
				ListHeaderComponent={header}
				ListEmptyComponent={<LibraryPlaceholder>{emptyState}</LibraryPlaceholder>}
				onRefresh={() => dispatch(syncLibrary())}
			/>
			{sheetTitle && (
				<Sheet title={formatter.getTitleName(sheetTitle)} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
					<LibraryActions title={sheetTitle} onToastShown={() => setIsSheetOpen(false)} />
					<Button
						label={t(`removeFrom.${list}`)}
						icon={TrashIcon}
						variant='secondary'
						onPress={() => removeTitle(sheetTitle)}
					/>
				</Sheet>
			)}
		</>
	)
}
