import { DirectionView, IconButton, Text } from '@components/atoms'
import { XIcon } from '@icons'
import type { FC, PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native'
import Modal from 'react-native-modal'
import { useReducedMotion } from 'react-native-reanimated'
import { StyleSheet } from 'react-native-unistyles'

export interface SheetProps extends PropsWithChildren {
	title: string
	isOpen: boolean
	onClose: () => void
}

const ANIMATION_DURATION_MS = 240
const MODAL_STYLE = { margin: 0, justifyContent: 'flex-end' } as const

export const Sheet: FC<SheetProps> = ({ title, isOpen, onClose, children }) => {
	const { t } = useTranslation()
	const { width, height } = useWindowDimensions()
	// react-native-animatable replaces a duration of 0 with its default.
	const durationMs = useReducedMotion() ? 1 : ANIMATION_DURATION_MS

	return (
		<Modal
			isVisible={isOpen}
			aria-label={title}
			customBackdrop={<Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />}
			onBackButtonPress={onClose}
			animationInTiming={durationMs}
			animationOutTiming={durationMs}
			backdropTransitionInTiming={durationMs}
			backdropTransitionOutTiming={durationMs}
			backdropOpacity={1}
			deviceWidth={width}
			deviceHeight={height}
			avoidKeyboard
			statusBarTranslucent
			style={MODAL_STYLE}>
			{/* A modal is a separate native root, so it does not inherit the app's direction. */}
			<DirectionView onAccessibilityEscape={onClose} style={styles.sheet}>
				<View style={styles.header}>
					<Text role='heading' variant='heading' style={styles.title}>
						{title}
					</Text>
					<IconButton icon={XIcon} label={t('close')} color='textMuted' onPress={onClose} />
				</View>
				<ScrollView keyboardShouldPersistTaps='handled'>
					<View style={styles.content}>{children}</View>
				</ScrollView>
			</DirectionView>
		</Modal>
	)
}

const styles = StyleSheet.create((theme, runtime) => ({
	backdrop: { flex: 1, backgroundColor: theme.colors.scrim },
	sheet: {
		width: '100%',
		maxWidth: theme.maxFormWidth,
		maxHeight: '88%',
		alignSelf: 'center',
		paddingBottom: runtime.insets.bottom,
		borderTopStartRadius: theme.radius.sheet,
		borderTopEndRadius: theme.radius.sheet,
		backgroundColor: theme.colors.background
	},
	header: {
		flexDirection: 'row',
		alignItems: 'center',
		paddingTop: theme.space.md,
		paddingStart: theme.space.lg,
		paddingEnd: theme.space.sm
	},
	title: { flex: 1 },
	content: { gap: theme.space.md, padding: theme.space.lg, paddingTop: theme.space.sm }
}))
