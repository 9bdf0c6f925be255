import { Button, Chip, Text } from '@components/atoms'
import { EmptyState, Screen, TabStrip } from '@components/molecules'
import { FavouritesRail, LibraryEntryList, LibraryRefresher, LibraryShortcuts } from '@components/organisms/library'
import { useLibraryTitleIds } from '@hooks/useLibraryTitleIds'
import { ArrowDownUpIcon, BookmarkIcon, ChartPieIcon, EyeIcon, HeartIcon, StarIcon, TvIcon } from '@icons'
import type { ScreenProps } from '@navigation'
import { LIBRARY_LISTS, type LibraryList } from '@sahra/contract'
import { useAppSelector } from '@store'
import type { LibrarySort } from '@store/library'
import { selectUser } from '@store/session'
import { type FC, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

const LIST_ICONS = { watched: EyeIcon, onWatchlist: BookmarkIcon, rating: StarIcon, liked: HeartIcon }

export const LibraryScreen: FC<ScreenProps<'Library'>> = ({ navigation }) => {
	const { t } = useTranslation(['library', 'taste', 'common'])
	const [list, setList] = useState<LibraryList>('watched')
	const [sort, setSort] = useState<LibrarySort>('date')
	const [isServiceFilterSelected, setIsServiceFilterSelected] = useState(false)
	const serviceIds = useAppSelector(state => selectUser(state)?.serviceIds)
	const isFiltered = list === 'onWatchlist' && isServiceFilterSelected
	const titleIds = useLibraryTitleIds({ list, sort, serviceIds: isFiltered ? serviceIds : undefined })
	const nextSort = sort === 'date' ? 'title' : 'date'

	const header = (
		<>
			{list === 'watched' && <FavouritesRail />}
			{(titleIds.length > 0 || isFiltered) && (
				<View style={styles.toolbar}>
					<Text variant='label' color='textMuted' style={styles.count}>
						{t('titleCount', { count: titleIds.length })}
					</Text>
					{list === 'onWatchlist' && (
						<Chip
							label={t('onMyServices')}
							isSelected={isFiltered}
							onPress={() => setIsServiceFilterSelected(!isFiltered)}
						/>
					)}
					<Chip
						label={t(`sorts.${sort}`)}
						aria-label={t(`sortBy.${nextSort}`)}
						icon={ArrowDownUpIcon}
						onPress={() => setSort(nextSort)}
					/>
				</View>
			)}
		</>
	)

	const emptyState = isFiltered ? (
		<EmptyState
			icon={TvIcon}
			title={t('empty.services.title')}
			message={t('empty.services.message')}
			action={{ label: t('chooseServices'), onPress: () => navigation.navigate('ServiceSettings') }}
		/>
	) : (
		<View>
			<EmptyState icon={LIST_ICONS[list]} title={t(`empty.${list}.title`)} message={t(`empty.${list}.message`)} />
			<LibraryShortcuts />
		</View>
	)

	return (
		<Screen
			title={t('common:tabs.library')}
			actions={
				<Button
					label={t('taste:title')}
					icon={ChartPieIcon}
					variant='text'
					isCompact
					onPress={() => navigation.navigate('Taste')}
				/>
			}>
			<LibraryRefresher />
			<TabStrip
				tabs={LIBRARY_LISTS.map(key => ({ key, label: t(`lists.${key}`) }))}
				selectedKey={list}
				onSelect={setList}
			/>
			<LibraryEntryList key={list} list={list} titleIds={titleIds} header={header} emptyState={emptyState} />
		</Screen>
	)
}

const styles = StyleSheet.create(theme => ({
	toolbar: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'center',
		columnGap: 6,
		paddingTop: theme.space.sm,
		paddingHorizontal: theme.space.lg
	},
	count: { flexGrow: 1 }
}))
