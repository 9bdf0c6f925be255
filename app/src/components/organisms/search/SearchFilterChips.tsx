import { Chip } from '@components/atoms'
import { HorizontalList, Sheet } from '@components/molecules'
import { useFormatter } from '@i18n'
import { SlidersHorizontalIcon } from '@icons'
import { type Genre, GENRE_LABELS, GENRES, type SearchFilters, TITLE_TYPES } from '@sahra/contract'
import { type FC, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

interface Props {
	filters: SearchFilters
	onChange: (filters: SearchFilters) => void
}

export const SearchFilterChips: FC<Props> = ({ filters, onChange }) => {
	const { t } = useTranslation('search')
	const { language } = useFormatter()
	const [isGenreSheetOpen, setIsGenreSheetOpen] = useState(false)

	const openGenreSheet = (): void => {
		Keyboard.dismiss()
		setIsGenreSheetOpen(true)
	}
	const selectGenre = (genre: Genre | undefined): void => {
		onChange({ ...filters, genre })
		setIsGenreSheetOpen(false)
	}

	return (
		<>
			<HorizontalList>
				<Chip
					label={filters.genre ? GENRE_LABELS[filters.genre][language] : t('genre')}
					icon={SlidersHorizontalIcon}
					isSelected={filters.genre !== undefined}
					role='button'
					aria-checked={undefined}
					onPress={openGenreSheet}
				/>
				{TITLE_TYPES.map(type => (
					<Chip
						key={type}
						label={t(`types.${type}`)}
						isSelected={filters.type === type}
						onPress={() => onChange({ ...filters, type: filters.type === type ? undefined : type })}
					/>
				))}
				<Chip
					label={t('followed')}
					isSelected={filters.followed === true}
					onPress={() => onChange({ ...filters, followed: !filters.followed })}
				/>
			</HorizontalList>
			<Sheet title={t('genre')} isOpen={isGenreSheetOpen} onClose={() => setIsGenreSheetOpen(false)}>
				<View role='radiogroup' aria-label={t('genre')} style={styles.genres}>
					{[undefined, ...GENRES].map(genre => (
						<Chip
							key={genre ?? 'all'}
							role='radio'
							label={genre ? GENRE_LABELS[genre][language] : t('allGenres')}
							isSelected={filters.genre === genre}
							onPress={() => selectGenre(genre)}
						/>
					))}
				</View>
			</Sheet>
		</>
	)
}

const styles = StyleSheet.create(theme => ({
	genres: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.space.sm }
}))
