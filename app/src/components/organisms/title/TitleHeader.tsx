import { ArtworkFill, Gradient, Poster, ScoreBadge, Text } from '@components/atoms'
import { useContentWidth } from '@hooks'
import { useFormatter } from '@i18n'
import { AGE_RATING_LABELS, type TitleDetail } from '@sahra/contract'
import { getTitleArtwork } from '@theme'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { Image, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

const LONG_NAME_LENGTH = 24

export const TitleHeader: FC<{ title: TitleDetail }> = ({ title }) => {
	const { t } = useTranslation('title')
	const formatter = useFormatter()
	const posterWidth = Math.min(useContentWidth() * 0.36, 180)
	const artwork = getTitleArtwork(title)
	const name = formatter.getTitleName(title)
	const alternateName = formatter.getAlternateTitleName(title)
	const details = formatter.joinDetails([
		formatter.formatTitleDetails(title, title.genres.length),
		title.runtime !== null && formatter.formatRuntime(title.runtime),
		title.ageRating !== null && formatter.selectText(AGE_RATING_LABELS[title.ageRating])
	])

	return (
		<View>
			<View aria-hidden style={styles.backdrop}>
				<ArtworkFill artwork={artwork} viewBox='0 20 200 150' />
				{title.posterUrl !== null && (
					<Image source={{ uri: title.posterUrl }} blurRadius={18} resizeMode='cover' style={styles.backdropImage} />
				)}
				<Gradient
					topColor={artwork.palette.bottom}
					bottomColor={artwork.palette.bottom}
					topOpacity={0.45}
					bottomOpacity={0.8}
				/>
			</View>
			<View style={styles.sheet}>
				<View style={styles.posterLine}>
					<View style={styles.poster(posterWidth)}>
						<Poster title={title} width={posterWidth} />
					</View>
					{title.appRating !== null && (
						<View style={styles.rating}>
							<ScoreBadge score={title.appRating} isLarge />
							<View style={styles.ratingTexts}>
								<Text variant='label'>{t('appRating')}</Text>
								<Text variant='caption' color='textMuted'>
									{t('scoreCount', { count: title.ratingCount })}
								</Text>
							</View>
						</View>
					)}
				</View>
				<Text role='heading' variant={name.length > LONG_NAME_LENGTH ? 'title' : 'display'}>
					{name}
				</Text>
				{alternateName !== '' && <Text color='textMuted'>{alternateName}</Text>}
				<Text variant='bodySmall' color='textMuted'>
					{details}
				</Text>
			</View>
		</View>
	)
}

const styles = StyleSheet.create((theme, runtime) => ({
	backdrop: { height: { phone: runtime.insets.top + 210, tablet: runtime.insets.top + 290 } },
	backdropImage: { position: 'absolute', width: '100%', height: '100%' },
	sheet: {
		width: '100%',
		maxWidth: theme.maxContentWidth,
		alignSelf: 'center',
		marginTop: -theme.radius.sheet,
		paddingHorizontal: theme.space.lg,
		borderTopStartRadius: theme.radius.sheet,
		borderTopEndRadius: theme.radius.sheet,
		backgroundColor: theme.colors.background
	},
	posterLine: { flexDirection: 'row', alignItems: 'flex-end', gap: theme.space.lg, marginBottom: theme.space.md },
	poster: (posterWidth: number) => ({
		marginTop: -posterWidth,
		borderRadius: theme.radius.poster,
		boxShadow: '0 6px 20px rgba(0, 0, 0, 0.4)'
	}),
	rating: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingTop: theme.space.sm },
	ratingTexts: { flex: 1 }
}))
