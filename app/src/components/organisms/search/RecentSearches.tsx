import { Button, Icon, IconButton, Text, Touchable } from '@components/atoms'
import { Section } from '@components/molecules'
import { HistoryIcon, XIcon } from '@icons'
import { useAppDispatch, useAppSelector } from '@store'
import { recentSearchesCleared, recentSearchRemoved, selectRecentSearches } from '@store/search'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

export const RecentSearches: FC<{ onSelect: (text: string) => void }> = ({ onSelect }) => {
	const { t } = useTranslation('search')
	const dispatch = useAppDispatch()
	const searches = useAppSelector(selectRecentSearches)
	if (searches.length === 0) return null

	const clearButton = (
		<Button label={t('clearRecent')} variant='text' isCompact onPress={() => dispatch(recentSearchesCleared())} />
	)
	return (
		<Section title={t('recent')} accessory={clearButton}>
			<View>
				{searches.map(text => (
					<View key={text} style={styles.row}>
						<Touchable onPress={() => onSelect(text)} style={styles.touchTarget}>
							<Icon source={HistoryIcon} size={20} color='textMuted' />
							<Text numberOfLines={1} style={styles.text}>
								{text}
							</Text>
						</Touchable>
						<IconButton
							icon={XIcon}
							color='textMuted'
							label={t('removeRecent', { text })}
							onPress={() => dispatch(recentSearchRemoved(text))}
						/>
					</View>
				))}
			</View>
		</Section>
	)
}

const styles = StyleSheet.create(theme => ({
	row: { flexDirection: 'row', alignItems: 'center' },
	touchTarget: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: theme.space.md },
	text: { flex: 1 }
}))
