import { ListGroup, ListRow } from '@components/molecules'
import { DownloadIcon, SearchIcon, StarIcon } from '@icons'
import { useAppNavigation } from '@navigation'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

/** The three ways to fill an empty library. */
export const LibraryShortcuts: FC = () => {
	const { t } = useTranslation('library')
	const navigation = useAppNavigation()
	return (
		<View style={styles.container}>
			<ListGroup>
				<ListRow
					icon={SearchIcon}
					label={t('findTitle')}
					onPress={() => navigation.navigate('SearchTab', { screen: 'Search', pop: true })}
				/>
				<ListRow icon={StarIcon} label={t('quickRate')} onPress={() => navigation.navigate('QuickRate')} />
				<ListRow
					icon={DownloadIcon}
					label={t('importLetterboxd')}
					onPress={() => navigation.navigate('LetterboxdImport')}
				/>
			</ListGroup>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	container: { width: '100%', maxWidth: theme.maxFormWidth, alignSelf: 'center', paddingHorizontal: theme.space.lg }
}))
