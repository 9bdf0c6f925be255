import { Card, getScoreColor, Tag, Text } from '@components/atoms'
import { ListGroup, ListRow, Section } from '@components/molecules'
import { useFormatter } from '@i18n'
import { ChartColumnIcon, LockIcon } from '@icons'
import type { CriticBreakdown } from '@sahra/contract'
import { useAppDispatch } from '@store'
import { upgradeSheetOpened } from '@store/ui'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Rect } from 'react-native-svg'
import { StyleSheet, useUnistyles } from 'react-native-unistyles'

const CHART_HEIGHT = 72
const EMPTY_BAR_HEIGHT = 3
const BAR_WIDTH_RATIO = 0.7
const GROUPS = ['followed', 'critics', 'experts'] as const

const Histogram: FC<{ histogram: number[] }> = ({ histogram }) => {
	const { t } = useTranslation('title')
	const formatter = useFormatter()
	const { colors } = useUnistyles().theme
	const columnPercent = 100 / histogram.length
	const description = histogram.flatMap((total, score) => (total > 0 ? t('breakdown.bar', { score, total }) : []))

	return (
		<View accessible role='img' aria-label={formatter.joinNames(description)}>
			<Svg width='100%' height={CHART_HEIGHT}>
				{histogram.map((count, score) => {
					const height = count === 0 ? EMPTY_BAR_HEIGHT : (CHART_HEIGHT * count) / Math.max(...histogram)
					const columnIndex = formatter.direction === 'rtl' ? histogram.length - 1 - score : score
					return (
						<Rect
							key={score}
							x={`${(columnIndex + (1 - BAR_WIDTH_RATIO) / 2) * columnPercent}%`}
							y={CHART_HEIGHT - height}
							width={`${columnPercent * BAR_WIDTH_RATIO}%`}
							height={height}
							rx={3}
							fill={colors[count === 0 ? 'surfaceStrong' : getScoreColor(score)]}
						/>
					)
				})}
			</Svg>
			<View style={styles.row}>
				{histogram.map((_count, score) => (
					<Text
						key={score}
						variant='caption'
						color='textMuted'
						align='center'
						maxFontSizeMultiplier={1.3}
						style={styles.column}>
						{score}
					</Text>
				))}
			</View>
		</View>
	)
}

/** The server sends a null `breakdown` to Free users. */
export const TitleBreakdown: FC<{ breakdown: CriticBreakdown | null }> = ({ breakdown }) => {
	const { t } = useTranslation(['title', 'common'])
	const formatter = useFormatter()
	const dispatch = useAppDispatch()

	if (!breakdown) {
		return (
			<ListGroup>
				<ListRow
					icon={ChartColumnIcon}
					label={t('breakdown.title')}
					description={t('breakdown.locked')}
					endAccessory={<Tag label={t('common:pro')} icon={LockIcon} />}
					onPress={() => dispatch(upgradeSheetOpened({ message: t('breakdown.locked') }))}
				/>
			</ListGroup>
		)
	}

	return (
		<Section title={t('breakdown.title')}>
			<Card>
				<Histogram histogram={breakdown.histogram} />
				<View style={styles.row}>
					{GROUPS.map(group => {
						const { mean, count } = breakdown[group]
						return mean === null ? null : (
							<View key={group} style={styles.column}>
								<Text variant='title' align='center'>
									{formatter.formatScore(mean)}
								</Text>
								<Text
									variant='caption'
									color='textMuted'
									align='center'>{`${t(`breakdown.${group}`)} (${count})`}</Text>
							</View>
						)
					})}
				</View>
			</Card>
		</Section>
	)
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, column: { flex: 1 } })
