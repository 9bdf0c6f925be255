import { type Direction, useFormatter } from '@i18n'
import type { FC } from 'react'
import { Platform, View, type ViewProps } from 'react-native'

interface Props extends ViewProps {
	/** Defaults to the direction of the current language. */
	direction?: Direction
}

/** Sets the layout direction of its subtree. Unlike I18nManager.forceRTL, it takes effect without a restart. */
export const DirectionView: FC<Props> = ({ direction, style, ...props }) => {
	const formatter = useFormatter()
	const resolvedDirection = direction ?? formatter.direction
	const directionProps =
		Platform.OS === 'web'
			? { style, dir: resolvedDirection, lang: formatter.language }
			: { style: [style, { direction: resolvedDirection }] }
	return <View {...props} {...directionProps} />
}
