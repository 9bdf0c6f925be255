import { IconButton } from '@components/atoms'
import { CardsSkeleton, QueryContent, Screen } from '@components/molecules'
import { ExpertSection } from '@components/organisms/experts'
import { LibraryActions } from '@components/organisms/library'
import {
	TitleAbout,
	TitleBreakdown,
	TitleHeader,
	TitleOffers,
	TitleReviews,
	TitleShowtimes
} from '@components/organisms/title'
import { ArrowLeftIcon } from '@icons'
import type { ScreenProps } from '@navigation'
import { useIsFocused } from '@react-navigation/native'
import { useGetTitleQuery } from '@store/catalogue'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StatusBar, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

export const TitleScreen: FC<ScreenProps<'Title'>> = ({ navigation, route }) => {
	const { t } = useTranslation()
	const isFocused = useIsFocused()
	const query = useGetTitleQuery(route.params.titleId, { refetchOnMountOrArgChange: true })
	const title = query.currentData

	if (!title) {
		return (
			<Screen>
				<QueryContent query={query} skeleton={<CardsSkeleton />}>
					{() => null}
				</QueryContent>
			</Screen>
		)
	}

	return (
		<View style={styles.screen}>
			{isFocused && <StatusBar barStyle='light-content' />}
			<IconButton
				icon={ArrowLeftIcon}
				label={t('back')}
				isDirectional
				isOnImage
				onPress={() => navigation.goBack()}
				style={styles.backButton}
			/>
			<ScrollView>
				<TitleHeader title={title} />
				<View style={styles.content}>
					<LibraryActions title={title} />
					<View style={styles.columns}>
						<View style={styles.column}>
							<TitleReviews reviews={title.reviews} />
							{title.ratingCount > 0 && <TitleBreakdown breakdown={title.breakdown} />}
						</View>
						<View style={styles.column}>
							<TitleOffers offers={title.offers} />
							<TitleShowtimes showtimes={title.showtimes} />
							<TitleAbout title={title} />
							<ExpertSection title={title} />
						</View>
					</View>
				</View>
			</ScrollView>
			<View style={styles.statusBarScrim} />
		</View>
	)
}

const styles = StyleSheet.create((theme, runtime) => ({
	screen: { flex: 1 },
	backButton: { position: 'absolute', zIndex: 1, top: runtime.insets.top + theme.space.sm, start: theme.space.md },
	statusBarScrim: {
		position: 'absolute',
		width: '100%',
		height: runtime.insets.top,
		backgroundColor: theme.colors.scrim
	},
	content: {
		width: '100%',
		maxWidth: theme.maxContentWidth,
		alignSelf: 'center',
		gap: theme.space.xl,
		padding: theme.space.lg
	},
	columns: { flexDirection: { phone: 'column', tablet: 'row' }, gap: theme.space.xl },
	column: { flexGrow: 1, flexBasis: { phone: 'auto', tablet: 0 }, gap: theme.space.xl }
}))
