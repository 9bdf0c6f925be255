import { Card, POSTER_HEIGHT_RATIO, Skeleton, Text } from '@components/atoms'
import { HorizontalList, PosterCard, ReasonText, Section } from '@components/molecules'
import type { RecommendedTitle } from '@sahra/contract'
import { range } from 'es-toolkit/math'
import type { FC, ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

const POSTER_WIDTH = 128
const MAX_POSTER_SCALE = 1.5
const GAP = 12

interface Props {
	heading: string
	titles: RecommendedTitle[]
	accessory?: ReactNode
	emptyMessage: string
	emptyAction?: ReactNode
}

export const TitleRail: FC<Props> = ({ heading, titles, accessory, emptyMessage, emptyAction }) => {
	const { fontScale } = useWindowDimensions()
	const posterWidth = POSTER_WIDTH * Math.min(Math.max(fontScale, 1), MAX_POSTER_SCALE)

	return (
		<View role='region' aria-label={heading} style={styles.rail}>
			<View style={styles.inset}>
				<Section title={heading} accessory={accessory} />
			</View>
			{titles.length === 0 ? (
				<Card style={styles.inset}>
					<Text variant='bodySmall' color='textMuted'>
						{emptyMessage}
					</Text>
					{emptyAction}
				</Card>
			) : (
				<HorizontalList gap={GAP}>
					{titles.map(title => (
						<PosterCard key={title.id} title={title} width={posterWidth}>
							<ReasonText reason={title.reason} />
						</PosterCard>
					))}
				</HorizontalList>
			)}
		</View>
	)
}

export const HomeSkeleton: FC = () => (
	<View style={styles.skeleton}>
		<Skeleton height={256} radius={20} />
		{range(2).map(railIndex => (
			<View key={railIndex} style={styles.skeletonRail}>
				<Skeleton width={140} height={20} />
				<View style={styles.skeletonPosters}>
					{range(6).map(index => (
						<Skeleton key={index} width={POSTER_WIDTH} height={POSTER_WIDTH * POSTER_HEIGHT_RATIO} />
					))}
				</View>
			</View>
		))}
	</View>
)

const styles = StyleSheet.create(theme => ({
	rail: { gap: theme.space.sm },
	inset: { marginHorizontal: theme.space.lg },
	skeleton: { gap: theme.space.xl, paddingHorizontal: theme.space.lg },
	skeletonRail: { gap: GAP },
	skeletonPosters: { flexDirection: 'row', gap: GAP }
}))
