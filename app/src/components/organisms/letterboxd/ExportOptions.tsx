import { Icon, Spinner, Text } from '@components/atoms'
import { ListGroup, ListRow, ScrollContent } from '@components/molecules'
import { BookmarkIcon, DownloadIcon, EyeIcon } from '@icons'
import { LETTERBOXD_EXPORT_LISTS, type LetterboxdExportList } from '@sahra/contract'
import { useServices } from '@services'
import { useAppDispatch } from '@store'
import { useExportLibraryListMutation } from '@store/letterboxd'
import { toastShown } from '@store/ui'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

const LIST_ICONS = { watched: EyeIcon, watchlist: BookmarkIcon }

const ExportRow: FC<{ list: LetterboxdExportList }> = ({ list }) => {
	const { t } = useTranslation('letterboxd')
	const dispatch = useAppDispatch()
	const { sharing, crashReporter } = useServices()
	const [exportList, { isLoading }] = useExportLibraryListMutation()

	const shareList = async (): Promise<void> => {
		const { data: content } = await exportList(list)
		if (content === undefined) return
		try {
			await sharing.shareTextFile({ name: `sahra-${list}.csv`, mimeType: 'text/csv', content })
		} catch (error) {
			crashReporter.captureError(error)
			dispatch(toastShown({ message: t('exportFailed') }))
		}
	}

	return (
		<ListRow
			icon={LIST_ICONS[list]}
			label={t(`exportLists.${list}`)}
			disabled={isLoading}
			endAccessory={isLoading ? <Spinner /> : <Icon source={DownloadIcon} size={20} color='link' />}
			onPress={shareList}
		/>
	)
}

export const ExportOptions: FC = () => {
	const { t } = useTranslation('letterboxd')
	return (
		<ScrollContent>
			<Text color='textMuted'>{t('exportMessage')}</Text>
			<ListGroup>
				{LETTERBOXD_EXPORT_LISTS.map(list => (
					<ExportRow key={list} list={list} />
				))}
			</ListGroup>
			<Text variant='bodySmall' color='textMuted'>
				{t('exportNote')}
			</Text>
		</ScrollContent>
	)
}
