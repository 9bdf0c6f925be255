import { useFormatter } from '@i18n'
import type { CriticSummary } from '@sahra/contract'
import { selectBySeed, TONE_PALETTES } from '@theme'
import type { FC } from 'react'
import { Image, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Gradient } from './Gradient'
import { Text } from './Text'

const PALETTES = Object.values(TONE_PALETTES).flat()
const ARTICLE_PATTERN = /^(ال|al-|el-)(?=.)/i

/** A Latin name gets two initials. An Arabic name gets one, because two Arabic letters read as a word. */
const getInitials = (name: string): string => {
	const words = name.replace(/^the\s+/i, '').split(/\s+/)
	const initials = words.map(word => [...word.replace(ARTICLE_PATTERN, '')][0])
	if (/^[a-z]/i.test(name)) return initials.slice(0, 2).join('').toUpperCase()
	// An isolated heh looks like the digit five, so it takes its initial form.
	return initials[0] === 'ه' ? 'هـ' : initials[0]
}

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
	initials: (size: number) => ({ fontSize: size * 0.4, lineHeight: size * 0.7 }),
	image: { position: 'absolute', width: '100%', height: '100%' }
})
