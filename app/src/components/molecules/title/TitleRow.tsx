import {
	Poster,
	POSTER_HEIGHT_RATIO,
	ScoreBadge,
	Skeleton,
	Text,
	Touchable,
	type TouchableProps
} from '@components/atoms'
import { useFormatter } from '@i18n'
import { useAppNavigation } from '@navigation'
import type { TitleSummary } from '@sahra/contract'
import { range } from 'es-toolkit/math'
import type { FC, ReactNode } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

const POSTER_WIDTH = 64

interface Props extends Partial<Omit<TouchableProps, 'children'>> {
	title: TitleSummary
	/** Replaces the line that lists where the title streams. */
	children?: ReactNode
	/** Replaces the score badge. It is outside the row's touch target, so it may be a control. */
	endAccessory?: ReactNode
}

/** A title in a vertical list. Pressing it opens the title unless `onPress` is given. */
export const TitleRow: FC<Props> = ({ title, children, endAccessory, ...props }) => {
	const formatter = useFormatter()
	const navigation = useAppNavigation()
	const alternateName = formatter.getAlternateTitleName(title)

	return (
		<View style={styles.row}>
			<Touchable onPress={() => navigation.push('Title', { titleId: title.id })} {...props} style={styles.touchTarget}>
				<Poster title={title} width={POSTER_WIDTH} />
				<View style={styles.texts}>
					<Text variant='bodyStrong' numberOfLines={2}>
						{formatter.getTitleName(title)}
					</Text>
					{alternateName !== '' && (
						<Text variant='caption' color='textMuted' numberOfLines={1}>
							{alternateName}
						</Text>
					)}
					<Text variant='caption' color='textMuted'>
						{formatter.formatTitleDetails(title)}
					</Text>
					{children ??
						(title.services.length > 0 && (
							<Text variant='captionStrong' color='link' numberOfLines={1}>
								{formatter.joinNames(title.services.map(formatter.getServiceName))}
							</Text>
						))}
				</View>
				{endAccessory === undefined && title.appRating !== null && <ScoreBadge score={title.appRating} />}
			</Touchable>
			{endAccessory}
		</View>
	)
}

export const TitleRowsSkeleton: FC<{ rowCount?: number }> = ({ rowCount = 7 }) =>
	range(rowCount).map(index => (
		<View key={index} style={styles.row}>
			<View style={styles.touchTarget}>
				<Skeleton width={POSTER_WIDTH} height={POSTER_WIDTH * POSTER_HEIGHT_RATIO} />
				<View style={styles.skeletonTexts}>
					<Skeleton width='60%' height={16} />
					<Skeleton width='40%' height={12} />
				</View>
			</View>
		</View>
	))

const styles = StyleSheet.create(theme => ({
	row: {
		flexDirection: 'row',
		alignItems: 'center',
		paddingHorizontal: theme.space.lg,
		backgroundColor: theme.colors.background
	},
	touchTarget: {
		flex: 1,
		flexDirection: 'row',
		alignItems: 'center',
		gap: theme.space.md,
		paddingVertical: theme.space.sm
	},
	texts: { flex: 1 },
	skeletonTexts: { flex: 1, gap: theme.space.md }
}))
