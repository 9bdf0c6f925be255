import { Button, Text } from '@components/atoms'
import { useAnnouncement } from '@hooks/useAnnouncement'
import { useAppDispatch, useAppSelector } from '@store'
import { toastDismissed } from '@store/ui'
import { type FC, useEffect } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

const TOAST_DURATION_MS = 5000
/** Clears the tab bar or a screen's footer button, and the connection strip. */
const BOTTOM_OFFSET = 96

export const ToastHost: FC = () => {
	const dispatch = useAppDispatch()
	const toast = useAppSelector(state => state.ui.toast)
	useAnnouncement(toast?.message)

	useEffect(() => {
		if (!toast) return undefined
		const timer = setTimeout(() => dispatch(toastDismissed()), TOAST_DURATION_MS)
		return () => clearTimeout(timer)
	}, [dispatch, toast])

	if (!toast) return null
	const { message, button } = toast

	return (
		<View style={styles.host}>
			<View role='alert' style={styles.toast}>
				<Text variant='label' style={styles.message}>
					{message}
				</Text>
				{button && (
					<Button
						label={button.label}
						variant='text'
						isCompact
						onPress={() => {
							dispatch(toastDismissed())
							dispatch(button.action)
						}}
					/>
				)}
			</View>
		</View>
	)
}

const styles = StyleSheet.create((theme, runtime) => ({
	host: {
		position: 'absolute',
		start: 0,
		end: 0,
		bottom: Math.max(runtime.insets.ime + theme.space.lg, runtime.insets.bottom + BOTTOM_OFFSET),
		pointerEvents: 'box-none',
		alignItems: 'center',
		paddingHorizontal: theme.space.lg
	},
	toast: {
		flexDirection: 'row',
		alignItems: 'center',
		width: '100%',
		maxWidth: theme.maxFormWidth,
		paddingStart: theme.space.lg,
		paddingEnd: theme.space.xs,
		borderRadius: theme.radius.control,
		borderWidth: 1,
		borderColor: theme.colors.surfaceStrong,
		backgroundColor: theme.colors.surface,
		boxShadow: '0 6px 24px rgba(0, 0, 0, 0.3)'
	},
	message: { flex: 1, paddingVertical: 14 }
}))
