import { useFormatter } from '@i18n'
import type { TitleSummary } from '@sahra/contract'
import { getTitleArtwork } from '@theme'
import { clamp } from 'es-toolkit/math'
import { type FC, useState } from 'react'
import { Image, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { ArtworkFill } from './ArtworkFill'
import { ScoreBadge } from './ScoreBadge'
import { Text } from './Text'

export const POSTER_HEIGHT_RATIO = 1.5
const MIN_WIDTH_FOR_NAME = 56
/** The approximate advance of a bold glyph, as a fraction of the font size. */
const GLYPH_WIDTH_RATIO = 0.6
const MIN_LINE_LENGTH = 9
const MAX_LINE_LENGTH = 18

interface Props {
	title: Pick<TitleSummary, 'titleAr' | 'titleEn' | 'tone' | 'posterUrl' | 'appRating'>
	width: number
	hasScore?: boolean
}

/** Returns the largest font size at which the longest word fits one line and the name fits two or three. */
const getNameFontSize = (name: string, posterWidth: number): number => {
	const longestWordLength = Math.max(...name.split(' ').map(word => word.length))
	// Lines break between words, so two lines hold about 1.7 lines of text and three about 2.4.
	const wrappedLineLength = name.length <= 22 ? name.length / 1.7 : Math.max(name.length / 2.4, 13)
	const lineLength = clamp(Math.max(longestWordLength, wrappedLineLength), MIN_LINE_LENGTH, MAX_LINE_LENGTH)
	return Math.round((posterWidth * 0.86) / (lineLength * GLYPH_WIDTH_RATIO))
}

/** A title's poster. The generated one is shown when there is no image, while it loads, and if it fails. */
export const Poster: FC<Props> = ({ title, width, hasScore }) => {
	const name = useFormatter().getTitleName(title)
	const [failedUrl, setFailedUrl] = useState<string | null>(null)
	const artwork = getTitleArtwork(title)

	return (
		<View aria-hidden style={styles.poster(width, artwork.palette.bottom)}>
			<ArtworkFill artwork={artwork} />
			{width >= MIN_WIDTH_FOR_NAME && (
				<View style={styles.nameArea}>
					<Text
						variant='title'
						color='onImage'
						align='center'
						numberOfLines={3}
						allowFontScaling={false}
						style={styles.name(getNameFontSize(name, width))}>
						{name}
					</Text>
				</View>
			)}
			{title.posterUrl !== null && title.posterUrl !== failedUrl && (
				<Image
					source={{ uri: title.posterUrl }}
					resizeMode='cover'
					onError={() => setFailedUrl(title.posterUrl)}
					style={styles.image}
				/>
			)}
			{hasScore && title.appRating !== null && (
				<View style={styles.score}>
					<ScoreBadge score={title.appRating} />
				</View>
			)}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	poster: (width: number, backgroundColor: string) => ({
		width,
		height: width * POSTER_HEIGHT_RATIO,
		justifyContent: 'flex-end',
		overflow: 'hidden',
		borderRadius: theme.radius.poster,
		backgroundColor
	}),
	nameArea: { height: '40%', justifyContent: 'center', paddingHorizontal: '5%' },
	name: (fontSize: number) => ({ fontSize, lineHeight: Math.round(fontSize * 1.45) }),
	image: { position: 'absolute', width: '100%', height: '100%' },
	score: { position: 'absolute', top: 6, start: 6 }
}))
