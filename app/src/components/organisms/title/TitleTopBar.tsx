import { IconButton, Text } from '@components/atoms'
import { useFormatter } from '@i18n'
import { ArrowLeftIcon } from '@icons'
import { useIsFocused, useNavigation } from '@react-navigation/native'
import type { TitleSummary } from '@sahra/contract'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { StatusBar, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

/** A back button over the backdrop, which becomes a solid bar with the title's name once the page scrolls. */
export const TitleTopBar: FC<{ title: TitleSummary; isSolid: boolean }> = ({ title, isSolid }) => {
	const { t } = useTranslation()
	const name = useFormatter().getTitleName(title)
	const navigation = useNavigation()
	const isFocused = useIsFocused()

	return (
		<View style={[styles.bar, isSolid && styles.solidBar]}>
			{isFocused && !isSolid && <StatusBar barStyle='light-content' />}
			<IconButton
				icon={ArrowLeftIcon}
				label={t('back')}
				isDirectional
				isOnImage={!isSolid}
				onPress={() => navigation.goBack()}
			/>
			{isSolid && (
				<Text variant='heading' numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.name}>
					{name}
				</Text>
			)}
		</View>
	)
}

const styles = StyleSheet.create((theme, runtime) => ({
	bar: {
		position: 'absolute',
		zIndex: 1,
		flexDirection: 'row',
		alignItems: 'center',
		gap: theme.space.xs,
		width: '100%',
		paddingTop: runtime.insets.top + theme.space.sm,
		paddingBottom: theme.space.sm,
		paddingHorizontal: theme.space.sm
	},
	solidBar: { borderBottomWidth: 1, borderBottomColor: theme.colors.border, backgroundColor: theme.colors.background },
	name: { flex: 1 }
}))
