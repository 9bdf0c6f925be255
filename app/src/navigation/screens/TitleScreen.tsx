import { CardsSkeleton, QueryContent, Screen, ScrollContent } from '@components/molecules'
import { ExpertSection } from '@components/organisms/experts'
import { LibraryActions } from '@components/organisms/library'
import {
	TitleAbout,
	TitleBreakdown,
	TitleHeader,
	TitleOffers,
	TitleReviews,
	TitleShowtimes,
	TitleStartButton,
	TitleTopBar
} from '@components/organisms/title'
import type { QueryState } from '@hooks'
import { useLibraryEntry } from '@hooks/useLibraryEntry'
import { useFormatter } from '@i18n'
import type { ScreenProps } from '@navigation'
import { useGetTitleQuery } from '@store/catalogue'
import { type FC, useState } from 'react'
import { ScrollView, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

/** The scroll offset at which the backdrop has left the area behind the back button. */
const SOLID_BAR_SCROLL_OFFSET = 60

/** The loading and error states. A title of the library remains editable when its details cannot be loaded. */
const TitlePlaceholder: FC<{ titleId: string; query: QueryState<unknown> }> = ({ titleId, query }) => {
	const formatter = useFormatter()
	const storedTitle = useLibraryEntry(titleId)?.title
	const status = (
		<QueryContent query={query} skeleton={<CardsSkeleton />}>
			{() => null}
		</QueryContent>
	)

	if (!storedTitle || query.error === undefined) return <Screen>{status}</Screen>
	return (
		<Screen title={formatter.getTitleName(storedTitle)}>
			<ScrollContent isNarrow>
				<LibraryActions title={storedTitle} />
				{status}
			</ScrollContent>
		</Screen>
	)
}

export const TitleScreen: FC<ScreenProps<'Title'>> = ({ route }) => {
	const [isScrolled, setIsScrolled] = useState(false)
	const query = useGetTitleQuery(route.params.titleId, { refetchOnMountOrArgChange: true })
	const title = query.currentData

	if (!title) return <TitlePlaceholder titleId={route.params.titleId} query={query} />

	return (
		<View style={styles.screen}>
			<TitleTopBar title={title} isSolid={isScrolled} />
			<ScrollView
				scrollEventThrottle={32}
				onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > SOLID_BAR_SCROLL_OFFSET)}>
				<TitleHeader title={title} />
				<View style={styles.content}>
					<View style={styles.actions}>
						{title.offers.length > 0 && <TitleStartButton offer={title.offers[0]} />}
						<LibraryActions title={title} />
					</View>
					<View style={styles.columns}>
						<View style={styles.column}>
							<TitleReviews reviews={title.reviews} />
							<ExpertSection title={title} />
							{title.ratingCount > 0 && <TitleBreakdown breakdown={title.breakdown} />}
						</View>
						<View style={styles.column}>
							<TitleOffers offers={title.offers} />
							<TitleShowtimes showtimes={title.showtimes} />
							<TitleAbout title={title} />
						</View>
					</View>
				</View>
			</ScrollView>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	screen: { flex: 1 },
	actions: { gap: theme.space.md },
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
