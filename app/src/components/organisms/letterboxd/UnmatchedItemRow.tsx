import { Icon } from '@components/atoms'
import { ListGroup, ListRow } from '@components/molecules'
import { useFormatter } from '@i18n'
import { SearchIcon } from '@icons'
import { useAppNavigation } from '@navigation'
import type { UnmatchedItem } from '@sahra/contract'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

export const UnmatchedItemRow: FC<{ item: UnmatchedItem }> = ({ item: { id, name, year, reason } }) => {
	const { t } = useTranslation('letterboxd')
	const formatter = useFormatter()
	const navigation = useAppNavigation()
	return (
		<View style={styles.row}>
			<ListGroup>
				<ListRow
					label={name}
					description={formatter.joinDetails([year, t(`reasons.${reason}`)])}
					endAccessory={<Icon source={SearchIcon} size={20} color='link' />}
					onPress={() => navigation.navigate('LetterboxdMatch', { itemId: id, name, year })}
				/>
			</ListGroup>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	row: { paddingHorizontal: theme.space.lg, paddingBottom: theme.space.sm }
}))
