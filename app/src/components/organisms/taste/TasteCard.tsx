import { Gradient, Logo, Poster, Text } from '@components/atoms'
import { useFormatter } from '@i18n'
import { GENRE_LABELS, type Taste } from '@sahra/contract'
import { TONE_PALETTES } from '@theme'
import type { FC, Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { ToneRadar } from './ToneRadar'

const POSTER_WIDTH = 62

const Statistic: FC<{ label: string; value: string | number }> = ({ label, value }) => (
	<View accessible style={styles.statistic}>
		<Text variant='title' color='onImage' align='center'>
			{value}
		</Text>
		<Text variant='caption' color='onImageMuted' align='center'>
			{label}
		</Text>
	</View>
)

/** The shareable summary. Its headline and colours follow the user's strongest tone. */
export const TasteCard: FC<{ taste: Taste; ref: Ref<View> }> = ({ taste, ref }) => {
	const { t } = useTranslation(['taste', 'common'])
	const formatter = useFormatter()
	const topTone = taste.tones.at(0)?.tone
	const topGenre = taste.genres.at(0)?.genre
	const [palette] = TONE_PALETTES[topTone ?? 'thoughtful']

	return (
		// Android can capture a view only when it is not collapsed into its parent.
		<View ref={ref} collapsable={false} style={styles.card(palette.bottom)}>
			<Gradient topColor={palette.top} topOpacity={0.2} bottomColor={palette.bottom} />
			<View style={styles.header}>
				<Text variant='label' color='onImage' style={styles.heading}>
					{t('cardHeading')}
				</Text>
				<Logo size={20} />
				<Text variant='bodyStrong' color='onImage'>
					{t('common:appName')}
				</Text>
			</View>
			{topTone && (
				<>
					<Text role='heading' variant='display' color='onImage' align='center' style={styles.persona}>
						{t(`personas.${topTone}`)}
					</Text>
					<ToneRadar tones={taste.tones} palette={palette} />
				</>
			)}
			<View style={styles.posters}>
				{taste.topTitles.map(title => (
					<Poster key={title.id} title={title} width={POSTER_WIDTH} />
				))}
			</View>
			<View style={styles.statistics}>
				<Statistic label={t('stats.titles')} value={taste.titleCount} />
				{topGenre && <Statistic label={t('stats.topGenre')} value={formatter.selectText(GENRE_LABELS[topGenre])} />}
				{taste.meanRating !== null && <Statistic label={t('stats.meanRating')} value={taste.meanRating.toFixed(1)} />}
			</View>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	card: (backgroundColor: string) => ({
		gap: theme.space.md,
		overflow: 'hidden',
		paddingVertical: theme.space.lg,
		borderRadius: theme.radius.sheet,
		backgroundColor
	}),
	header: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: theme.space.lg },
	heading: { flex: 1 },
	persona: { paddingHorizontal: theme.space.md },
	posters: { flexDirection: 'row', justifyContent: 'center', gap: theme.space.sm },
	statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.sm, paddingHorizontal: theme.space.md },
	statistic: { flexGrow: 1, minWidth: '30%' }
}))
