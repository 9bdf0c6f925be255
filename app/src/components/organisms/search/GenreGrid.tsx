import { Gradient, Text, Touchable } from '@components/atoms'
import { Section } from '@components/molecules'
import { useFormatter } from '@i18n'
import { type Genre, GENRE_LABELS, GENRES } from '@sahra/contract'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { GENRE_ARTWORK } from './genreArtwork'

export const GenreGrid: FC<{ onSelect: (genre: Genre) => void }> = ({ onSelect }) => {
	const { t } = useTranslation('search')
	const { language } = useFormatter()
	return (
		<Section title={t('browse')}>
			<View style={styles.grid}>
				{GENRES.map(genre => {
					const { icon: GenreIcon, palette } = GENRE_ARTWORK[genre]
					return (
						<Touchable key={genre} onPress={() => onSelect(genre)} style={styles.tile(palette.bottom)}>
							<Gradient topColor={palette.top} bottomColor={palette.bottom} topOpacity={0.8} />
							<View aria-hidden style={styles.icon}>
								<GenreIcon size={38} strokeWidth={1.5} color={palette.highlight} />
							</View>
							<Text variant='bodyStrong' color='onImage'>
								{GENRE_LABELS[genre][language]}
							</Text>
						</Touchable>
					)
				})}
			</View>
		</Section>
	)
}

const styles = StyleSheet.create(theme => ({
	grid: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.md },
	tile: (backgroundColor: string) => ({
		flexGrow: 1,
		flexBasis: { phone: '45%', tablet: '22%' },
		justifyContent: 'space-between',
		overflow: 'hidden',
		paddingHorizontal: theme.space.md,
		paddingVertical: 10,
		borderRadius: theme.radius.sheet,
		backgroundColor
	}),
	icon: { alignSelf: 'flex-end' }
}))
