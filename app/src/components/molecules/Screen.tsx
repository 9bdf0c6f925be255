import { IconButton, Text } from '@components/atoms'
import { ArrowLeftIcon } from '@icons'
import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native'
import type { FC, PropsWithChildren, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

interface Props extends PropsWithChildren {
	title?: string
	/** Controls at the end of the header. */
	actions?: ReactNode
	/** Pinned below the content, for the screen's main action. */
	footer?: ReactNode
	/** Drawn behind the whole screen. */
	background?: ReactNode
}

/** The frame of a screen: safe-area insets, a header with a back button, and a centred column on tablets. */
export const Screen: FC<Props> = ({ title, actions, footer, background, children }) => {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const route = useRoute()
	const isStackRoot = useNavigationState(state => state.routes[0].key === route.key)

	return (
		<View style={styles.screen}>
			{background}
			<View style={styles.column}>
				<View style={styles.header(isStackRoot)}>
					{!isStackRoot && (
						<IconButton icon={ArrowLeftIcon} label={t('back')} isDirectional onPress={() => navigation.goBack()} />
					)}
					<View style={styles.title}>
						{title !== undefined && (
							<Text
								role='heading'
								variant={isStackRoot ? 'display' : 'heading'}
								numberOfLines={1}
								maxFontSizeMultiplier={1.3}>
								{title}
							</Text>
						)}
					</View>
					{actions}
				</View>
				<View style={styles.content}>{children}</View>
				{footer ? <View style={styles.footer}>{footer}</View> : null}
			</View>
		</View>
	)
}

const styles = StyleSheet.create((theme, runtime) => ({
	screen: { flex: 1, paddingTop: runtime.insets.top, backgroundColor: theme.colors.background },
	column: { flex: 1, width: '100%', maxWidth: theme.maxContentWidth, alignSelf: 'center' },
	header: (isStackRoot: boolean) => ({
		flexDirection: 'row',
		alignItems: 'center',
		gap: theme.space.xs,
		minHeight: 60,
		paddingStart: isStackRoot ? theme.space.lg : 6,
		paddingEnd: 6
	}),
	title: { flex: 1 },
	content: { flex: 1 },
	footer: {
		width: '100%',
		maxWidth: theme.maxFormWidth,
		alignSelf: 'center',
		gap: theme.space.sm,
		paddingHorizontal: theme.space.lg,
		paddingVertical: theme.space.md
	}
}))
