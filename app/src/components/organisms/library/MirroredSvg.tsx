import { useFormatter } from '@i18n'
import type { FC } from 'react'
import { View } from 'react-native'
import Svg, { type SvgProps } from 'react-native-svg'
import { StyleSheet } from 'react-native-unistyles'

/** A decorative drawing without text, specified left to right and mirrored in a right-to-left layout. */
export const MirroredSvg: FC<SvgProps> = props => {
	const { direction } = useFormatter()
	return (
		<View aria-hidden style={direction === 'rtl' ? styles.mirrored : undefined}>
			<Svg {...props} />
		</View>
	)
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } })
