import { Button, Text } from '@components/atoms'
import { Screen, Sheet } from '@components/molecules'
import { SearchField, SearchResults } from '@components/organisms/search'
import { useFormatter } from '@i18n'
import type { ScreenProps } from '@navigation'
import { MAX_SEARCH_TEXT_LENGTH, type TitleSummary } from '@sahra/contract'
import { useAppDispatch } from '@store'
import { refreshImportedData, useMatchImportItemMutation } from '@store/letterboxd'
import { toastShown } from '@store/ui'
import { type FC, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

export const LetterboxdMatchScreen: FC<ScreenProps<'LetterboxdMatch'>> = ({ navigation, route }) => {
	const { itemId, name, year } = route.params
	const { t } = useTranslation('letterboxd')
	const formatter = useFormatter()
	const dispatch = useAppDispatch()
	const [text, setText] = useState(name.slice(0, MAX_SEARCH_TEXT_LENGTH))
	// The title outlives `isSheetOpen`, so that the sheet keeps its text while it animates out.
	const [selectedTitle, setSelectedTitle] = useState<TitleSummary | null>(null)
	const [isSheetOpen, setIsSheetOpen] = useState(false)
	const [matchItem, { isLoading }] = useMatchImportItemMutation()

	const selectTitle = (title: TitleSummary): void => {
		Keyboard.dismiss()
		setSelectedTitle(title)
		setIsSheetOpen(true)
	}

	const confirmMatch = async (title: TitleSummary): Promise<void> => {
		const { error } = await matchItem({ itemId, titleId: title.id })
		setIsSheetOpen(false)
		if (error) return
		dispatch(refreshImportedData())
		dispatch(toastShown({ message: t('matched', { name: formatter.getTitleName(title) }) }))
		navigation.popTo('LetterboxdImport')
	}

	return (
		<Screen title={t('matchTitle')}>
			<Text variant='bodySmall' color='textMuted' numberOfLines={2} style={styles.source}>
				{formatter.joinDetails([t('matchSource', { film: name }), year])}
			</Text>
			<SearchField text={text} onChangeText={setText} />
			{text.trim() !== '' && <SearchResults text={text} onSelect={selectTitle} />}
			<Sheet title={t('confirmTitle')} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
				{selectedTitle && (
					<>
						<Text color='textMuted'>
							{t('confirmMessage', { source: name, target: formatter.getTitleName(selectedTitle) })}
						</Text>
						<Button label={t('confirmMatch')} isLoading={isLoading} onPress={() => confirmMatch(selectedTitle)} />
					</>
				)}
			</Sheet>
		</Screen>
	)
}

const styles = StyleSheet.create(theme => ({
	source: { paddingHorizontal: theme.space.lg, paddingBottom: theme.space.sm }
}))
