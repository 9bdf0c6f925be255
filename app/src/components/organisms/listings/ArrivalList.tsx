import { POSTER_HEIGHT_RATIO, Skeleton, Text } from '@components/atoms'
import { PosterCard, VerticalList } from '@components/molecules'
import { type PagedQueryState, useContentWidth } from '@hooks'
import type { Arrival, WhatsNewPage } from '@sahra/contract'
import { chunk } from 'es-toolkit/array'
import { range } from 'es-toolkit/math'
import { type FC, type ReactElement, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { ArrivalCaption } from './ArrivalCaption'
import { ArrivalSpotlight } from './ArrivalSpotlight'

const COLUMN_GAP = 12
const MIN_COLUMN_COUNT = 2
const PREFERRED_COLUMN_WIDTH = 115
const DAYS_PER_WEEK = 7
const PERIODS = ['thisWeek', 'lastWeek'] as const

type Period = (typeof PERIODS)[number]
/** A period's heading, or one row of its poster grid. */
type GridRow = Period | Arrival[]

const usePosterGrid = (): { columnCount: number; posterWidth: number } => {
	const contentWidth = useContentWidth()
	const { fontScale } = useWindowDimensions()
	const columnCount = Math.max(Math.round(contentWidth / (PREFERRED_COLUMN_WIDTH * fontScale)), MIN_COLUMN_COUNT)
	return { columnCount, posterWidth: Math.floor((contentWidth + COLUMN_GAP) / columnCount) - COLUMN_GAP }
}

const createGridRows = (arrivals: Arrival[], columnCount: number): GridRow[] =>
	PERIODS.flatMap((period, weeksAgo) => {
		const periodArrivals = arrivals.filter(({ daysAgo }) => Math.floor(daysAgo / DAYS_PER_WEEK) === weeksAgo)
		return periodArrivals.length > 0 ? [period, ...chunk(periodArrivals, columnCount)] : []
	})

interface Props {
	firstPage: WhatsNewPage
	query: PagedQueryState<WhatsNewPage>
	emptyState: ReactElement
}

export const ArrivalList: FC<Props> = ({ firstPage, query, emptyState }) => {
	const { t } = useTranslation('listings')
	const { columnCount, posterWidth } = usePosterGrid()
	const arrivals = query.items ?? firstPage.items
	const rows = useMemo(() => createGridRows(arrivals, columnCount), [arrivals, columnCount])

	const renderRow = (row: GridRow): ReactElement =>
		Array.isArray(row) ? (
			<View style={styles.posterRow}>
				{row.map(arrival => (
					<PosterCard key={arrival.title.id} title={arrival.title} width={posterWidth}>
						<ArrivalCaption arrival={arrival} />
					</PosterCard>
				))}
			</View>
		) : (
			<Text role='heading' variant='heading' style={styles.heading}>
				{t(`whatsNew.periods.${row}`)}
			</Text>
		)

	return (
		<VerticalList
			data={rows}
			keyExtractor={row => (Array.isArray(row) ? row[0].title.id : row)}
			getItemType={row => typeof row}
			renderItem={({ item }) => renderRow(item)}
			ListHeaderComponent={firstPage.spotlight && <ArrivalSpotlight arrival={firstPage.spotlight} />}
			ListEmptyComponent={emptyState}
			onRefresh={query.refetch}
			onEndReached={query.loadMore}
			isLoadingMore={query.isLoadingMore}
		/>
	)
}

export const ArrivalListSkeleton: FC = () => {
	const { columnCount, posterWidth } = usePosterGrid()
	return (
		<>
			<View style={styles.posterRow}>
				<Skeleton height={215} radius={16} />
			</View>
			{range(3).map(rowIndex => (
				<View key={rowIndex} style={styles.posterRow}>
					{range(columnCount).map(columnIndex => (
						<Skeleton key={columnIndex} width={posterWidth} height={posterWidth * POSTER_HEIGHT_RATIO} />
					))}
				</View>
			))}
		</>
	)
}

const styles = StyleSheet.create(theme => ({
	heading: { paddingHorizontal: theme.space.lg, paddingBottom: theme.space.sm },
	posterRow: { flexDirection: 'row', gap: COLUMN_GAP, paddingHorizontal: theme.space.lg, paddingBottom: theme.space.lg }
}))
