import { Icon, IconButton, TextField } from '@components/atoms'
import { Banner } from '@components/molecules'
import { SearchIcon, WifiOffIcon, XIcon } from '@icons'
import { MAX_SEARCH_TEXT_LENGTH } from '@sahra/contract'
import { useAppSelector } from '@store'
import { selectIsOnline } from '@store/network'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

interface Props {
	text: string
	onChangeText: (text: string) => void
	onSubmit?: () => void
}

/** The search text field, with the offline banner below it. */
export const SearchField: FC<Props> = ({ text, onChangeText, onSubmit }) => {
	const { t } = useTranslation('search')
	const isOnline = useAppSelector(selectIsOnline)
	const clearButton = (
		<IconButton
			icon={XIcon}
			label={t('clearText')}
			color='textMuted'
			onPress={() => onChangeText('')}
			style={styles.clearButton}
		/>
	)

	return (
		<View style={styles.container}>
			<TextField
				role='searchbox'
				label={t('fieldLabel')}
				isLabelHidden
				placeholder={t('placeholder')}
				value={text}
				maxLength={MAX_SEARCH_TEXT_LENGTH}
				autoCapitalize='none'
				autoComplete='off'
				autoCorrect={false}
				enterKeyHint='search'
				onChangeText={onChangeText}
				onSubmitEditing={onSubmit}
				startAccessory={<Icon source={SearchIcon} size={20} color='textMuted' />}
				endAccessory={text !== '' && clearButton}
			/>
			{!isOnline && <Banner isError icon={WifiOffIcon} message={t('offline')} />}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	container: { gap: theme.space.sm, paddingHorizontal: theme.space.lg, paddingBottom: theme.space.sm },
	clearButton: { marginEnd: -theme.space.sm }
}))
