import { DirectionView, Icon, Text } from '@components/atoms'
import { useFormatter } from '@i18n'
import { TrashIcon } from '@icons'
import { type FC, type PropsWithChildren, type ReactNode, useLayoutEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
import { StyleSheet } from 'react-native-unistyles'

const REMOVE_DISTANCE = 110
const SPRING_CONFIG = { mass: 0.5 }

interface Props extends PropsWithChildren {
	/** Identifies the row. The list recycles this component, so a new id resets the swipe. */
	itemId: string
	onSwipeStart: () => void
	onRemove: () => void
}

const RemoveBackground: FC = () => {
	const { t } = useTranslation('library')
	return (
		<DirectionView aria-hidden style={styles.background}>
			<Text variant='label' color='onPrimary'>
				{t('remove')}
			</Text>
			<Icon source={TrashIcon} color='onPrimary' />
		</DirectionView>
	)
}

const renderBackground = (): ReactNode => <RemoveBackground />

/** Calls `onRemove` when the row is swiped toward the start edge. */
export const SwipeToRemove: FC<Props> = ({ itemId, onSwipeStart, onRemove, children }) => {
	const isRightToLeft = useFormatter().direction === 'rtl'
	const swipeableRef = useRef<SwipeableMethods>(null)
	useLayoutEffect(() => swipeableRef.current?.reset(), [itemId])

	return (
		// Swipeable measures its actions correctly only in a left-to-right layout.
		<DirectionView direction='ltr'>
			<Swipeable
				ref={swipeableRef}
				renderLeftActions={isRightToLeft ? renderBackground : undefined}
				renderRightActions={isRightToLeft ? undefined : renderBackground}
				leftThreshold={REMOVE_DISTANCE}
				rightThreshold={REMOVE_DISTANCE}
				animationOptions={SPRING_CONFIG}
				onSwipeableOpenStartDrag={onSwipeStart}
				onSwipeableOpen={onRemove}>
				<DirectionView>{children}</DirectionView>
			</Swipeable>
		</DirectionView>
	)
}

const styles = StyleSheet.create(theme => ({
	background: {
		flex: 1,
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'flex-end',
		gap: theme.space.sm,
		marginVertical: 1,
		paddingHorizontal: theme.space.xl,
		backgroundColor: theme.colors.red
	}
}))
