import { Button, Text } from '@components/atoms'
import { EmptyState, Screen, TitleRow, VerticalList } from '@components/molecules'
import { LibraryPlaceholder, LibraryRefresher } from '@components/organisms/library'
import { useLibraryEntry } from '@hooks/useLibraryEntry'
import { useLibraryTitleIds } from '@hooks/useLibraryTitleIds'
import { useFormatter } from '@i18n'
import { BanIcon } from '@icons'
import { useAppDispatch } from '@store'
import { editEntryWithToast } from '@store/library'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native-unistyles'

const HiddenTitleRow: FC<{ titleId: string }> = ({ titleId }) => {
	const { t } = useTranslation('library', { keyPrefix: 'notInterested' })
	const formatter = useFormatter()
	const dispatch = useAppDispatch()
	const title = useLibraryEntry(titleId)?.title
	if (!title) return null

	const name = formatter.getTitleName(title)
	const restoreTitle = (): void =>
		dispatch(editEntryWithToast({ title, fields: { notInterested: false } }, t('restored', { name })))

	return (
		<TitleRow
			title={title}
			endAccessory={
				<Button
					label={t('restore')}
					aria-label={t('restoreTitle', { name })}
					variant='text'
					isCompact
					onPress={restoreTitle}
				/>
			}
		/>
	)
}

export const NotInterestedScreen: FC = () => {
	const { t } = useTranslation('library', { keyPrefix: 'notInterested' })
	const titleIds = useLibraryTitleIds({ list: 'notInterested', sort: 'date' })

	return (
		<Screen title={t('title')}>
			<LibraryRefresher />
			{titleIds.length > 0 && (
				<Text variant='bodySmall' color='textMuted' style={styles.description}>
					{t('description')}
				</Text>
			)}
			<VerticalList
				data={titleIds}
				keyExtractor={titleId => titleId}
				renderItem={({ item }) => <HiddenTitleRow titleId={item} />}
				ListEmptyComponent={
					<LibraryPlaceholder>
						<EmptyState icon={BanIcon} title={t('emptyTitle')} message={t('emptyMessage')} />
					</LibraryPlaceholder>
				}
			/>
		</Screen>
	)
}

const styles = StyleSheet.create(theme => ({
	description: { paddingHorizontal: theme.space.lg, paddingBottom: theme.space.sm }
}))
