import { ArtworkFill, Gradient, Icon, Poster, ScoreBadge, Text, Touchable } from '@components/atoms'
import { useContentWidth } from '@hooks'
import { useFormatter } from '@i18n'
import { SparklesIcon } from '@icons'
import { useAppNavigation } from '@navigation'
import type { Arrival } from '@sahra/contract'
import { getTitleArtwork } from '@theme'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { ArrivalCaption } from './ArrivalCaption'

const POSTER_WIDTH_RATIO = 0.34
const MAX_POSTER_WIDTH = 160

/** The hero of What's New: the best-rated arrival over its own artwork. */
export const ArrivalSpotlight: FC<{ arrival: Arrival }> = ({ arrival }) => {
	const { t } = useTranslation('listings')
	const formatter = useFormatter()
	const navigation = useAppNavigation()
	const posterWidth = Math.min(Math.round(useContentWidth() * POSTER_WIDTH_RATIO), MAX_POSTER_WIDTH)
	const { title } = arrival
	const artwork = getTitleArtwork(title)
	const backgroundColor = artwork.palette.bottom

	return (
		<Touchable onPress={() => navigation.push('Title', { titleId: title.id })} style={styles.card(backgroundColor)}>
			<ArtworkFill artwork={artwork} viewBox='0 20 200 130' />
			<Gradient topColor={backgroundColor} bottomColor={backgroundColor} topOpacity={0.72} bottomOpacity={0.9} />
			<View style={styles.content}>
				<View style={styles.line}>
					<Icon source={SparklesIcon} size={15} color='onImage' />
					<Text variant='captionStrong' color='onImage' style={styles.label}>
						{t('whatsNew.spotlight')}
					</Text>
				</View>
				<View>
					<Text variant='title' color='onImage' numberOfLines={3} maxFontSizeMultiplier={1.4}>
						{formatter.getTitleName(title)}
					</Text>
					<Text variant='caption' color='onImageMuted'>
						{formatter.formatTitleDetails(title)}
					</Text>
				</View>
				<View style={styles.line}>
					{title.appRating !== null && <ScoreBadge score={title.appRating} isLarge />}
					<ArrivalCaption arrival={arrival} isOnImage />
				</View>
			</View>
			<View style={styles.poster}>
				<Poster title={title} width={posterWidth} />
			</View>
		</Touchable>
	)
}

const styles = StyleSheet.create(theme => ({
	card: (backgroundColor: string) => ({
		flexDirection: 'row',
		gap: theme.space.md,
		overflow: 'hidden',
		marginHorizontal: theme.space.lg,
		marginBottom: theme.space.lg,
		padding: theme.space.lg,
		borderRadius: theme.radius.sheet,
		backgroundColor
	}),
	content: { flex: 1, justifyContent: 'space-between', gap: theme.space.sm },
	line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: theme.space.sm },
	label: { flex: 1 },
	poster: { alignSelf: 'center', borderRadius: theme.radius.poster, boxShadow: `0 6px 20px ${theme.colors.scrim}` }
}))
