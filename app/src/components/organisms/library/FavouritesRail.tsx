import { Icon, Poster, Text, Touchable } from '@components/atoms'
import { HorizontalList } from '@components/molecules'
import { useLibraryEntry } from '@hooks/useLibraryEntry'
import { useLibraryTitleIds } from '@hooks/useLibraryTitleIds'
import { useFormatter } from '@i18n'
import { PinIcon } from '@icons'
import { useAppNavigation } from '@navigation'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

const POSTER_WIDTH = 83
/** The rail is not virtualized. */
const MAX_POSTER_COUNT = 50

const FavouritePoster: FC<{ titleId: string }> = ({ titleId }) => {
	const formatter = useFormatter()
	const navigation = useAppNavigation()
	const title = useLibraryEntry(titleId)?.title
	if (!title) return null
	return (
		<Touchable aria-label={formatter.getTitleName(title)} onPress={() => navigation.push('Title', { titleId })}>
			<Poster title={title} width={POSTER_WIDTH} />
		</Touchable>
	)
}

export const FavouritesRail: FC = () => {
	const { t } = useTranslation('library')
	const titleIds = useLibraryTitleIds({ list: 'favourite', sort: 'date' })
	if (titleIds.length === 0) return null
	return (
		<View style={styles.rail}>
			<View style={styles.header}>
				<Icon source={PinIcon} size={16} color='link' isFilled />
				<Text role='heading' variant='bodyStrong'>
					{t('favourites')}
				</Text>
			</View>
			<HorizontalList>
				{titleIds.slice(0, MAX_POSTER_COUNT).map(titleId => (
					<FavouritePoster key={titleId} titleId={titleId} />
				))}
			</HorizontalList>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	rail: { gap: theme.space.sm, paddingTop: theme.space.md, paddingBottom: theme.space.xs },
	header: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: theme.space.lg }
}))
