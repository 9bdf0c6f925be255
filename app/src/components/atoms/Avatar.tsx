import { useFormatter } from '@i18n'
import type { CriticSummary } from '@sahra/contract'
import { selectBySeed, TONE_PALETTES } from '@theme'
import type { FC } from 'react'
import { Image, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Gradient } from './Gradient'
import { Text } from './Text'

const PALETTES = Object.values(TONE_PALETTES).flat()
/** Keeps two Arabic initials from joining into a word. */
const HAIR_SPACE = '\u200A'

const getInitials = (name: string): string =>
	name
		.replace(/^the\s+/i, '')
		.split(/\s+/)
		.slice(0, 2)
		.map(word => [...word.replace(/^(ال|al-|el-)(?=.)/i, '')][0])
		.join(HAIR_SPACE)
		.toUpperCase()

export const Avatar: FC<{ critic: CriticSummary; size?: number }> = ({ critic, size = 40 }) => {
	const name = useFormatter().getCriticName(critic)
	const palette = selectBySeed(PALETTES, critic.nameEn || critic.nameAr)
	return (
		<View aria-hidden style={styles.avatar(size, palette.bottom)}>
			<Gradient topColor={palette.top} bottomColor={palette.bottom} />
			<Text variant='title' color='onImage' align='center' allowFontScaling={false} style={styles.initials(size)}>
				{getInitials(name)}
			</Text>
			{critic.avatarUrl !== null && <Image source={{ uri: critic.avatarUrl }} style={styles.image} />}
		</View>
	)
}

const styles = StyleSheet.create({
	avatar: (size: number, backgroundColor: string) => ({
		width: size,
		height: size,
		justifyContent: 'center',
		overflow: 'hidden',
		borderRadius: size / 2,
		backgroundColor
	}),
	initials: (size: number) => ({ fontSize: size * 0.35, lineHeight: size * 0.6 }),
	image: { position: 'absolute', width: '100%', height: '100%' }
})
