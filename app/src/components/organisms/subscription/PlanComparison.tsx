import { Icon, Tag, Text } from '@components/atoms'
import { ListGroup, Section } from '@components/molecules'
import { useFormatter } from '@i18n'
import { CheckIcon, ClockIcon, InfinityIcon, MinusIcon } from '@icons'
import { FREE_RUNS_PER_MONTH, hasTier, type Tier, TIERS } from '@sahra/contract'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

/** `mark` is displayed for `minTier` and above. */
const FEATURES = [
	{ key: 'follows', minTier: 'free', mark: 'included' },
	{ key: 'discovery', minTier: 'free', mark: 'included' },
	{ key: 'journeys', minTier: 'pro', mark: 'unlimited' },
	{ key: 'swap', minTier: 'pro', mark: 'included' },
	{ key: 'alerts', minTier: 'pro', mark: 'included' },
	{ key: 'breakdown', minTier: 'pro', mark: 'included' },
	{ key: 'digest', minTier: 'pro', mark: 'included' },
	{ key: 'yearlyStats', minTier: 'pro', mark: 'comingSoon' },
	{ key: 'tournaments', minTier: 'pro', mark: 'comingSoon' },
	{ key: 'scores', minTier: 'expert', mark: 'included' },
	{ key: 'profile', minTier: 'expert', mark: 'included' },
	{ key: 'pinning', minTier: 'expert', mark: 'included' }
] as const
type Feature = (typeof FEATURES)[number]

const MARK_ICONS = {
	included: { source: CheckIcon, color: 'link' },
	unlimited: { source: InfinityIcon, color: 'link' },
	comingSoon: { source: ClockIcon, color: 'textMuted' },
	excluded: { source: MinusIcon, color: 'textMuted' }
} as const
type Mark = keyof typeof MARK_ICONS | 'monthlyRuns'

/** The columns have a fixed width, which larger text would overflow. */
const MAX_CELL_FONT_SCALE = 1.1

const getMark = (feature: Feature, tier: Tier): Mark => {
	if (hasTier(tier, feature.minTier)) return feature.mark
	return feature.key === 'journeys' ? 'monthlyRuns' : 'excluded'
}

const FeatureRow: FC<{ feature: Feature; highlightedTier: Tier }> = ({ feature, highlightedTier }) => {
	const { t } = useTranslation('subscription')
	const formatter = useFormatter()
	return (
		<View style={styles.row}>
			<View style={styles.name}>
				<Text variant='bodySmall'>{t(`features.${feature.key}`)}</Text>
				{feature.mark === 'comingSoon' && <Tag label={t('comingSoon')} />}
			</View>
			{TIERS.map(tier => {
				const mark = getMark(feature, tier)
				const markLabel = t(mark, { runCount: FREE_RUNS_PER_MONTH })
				return (
					<View
						key={tier}
						accessible
						role='img'
						aria-label={formatter.joinNames([t(`shortTiers.${tier}`), markLabel])}
						style={[styles.cell, tier === highlightedTier && styles.highlightedCell]}>
						{mark === 'monthlyRuns' ? (
							<Text variant='caption' align='center' maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
								{markLabel}
							</Text>
						) : (
							<Icon {...MARK_ICONS[mark]} size={18} />
						)}
					</View>
				)
			})}
		</View>
	)
}

export const PlanComparison: FC<{ highlightedTier: Tier }> = ({ highlightedTier }) => {
	const { t } = useTranslation('subscription')
	return (
		<Section title={t('comparePlans')}>
			<ListGroup>
				<View aria-hidden style={styles.row}>
					<View style={styles.name} />
					{TIERS.map(tier => (
						<View key={tier} style={[styles.cell, tier === highlightedTier && styles.highlightedCell]}>
							<Text variant='captionStrong' align='center' maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
								{t(`shortTiers.${tier}`)}
							</Text>
						</View>
					))}
				</View>
				{FEATURES.map(feature => (
					<FeatureRow key={feature.key} feature={feature} highlightedTier={highlightedTier} />
				))}
			</ListGroup>
		</Section>
	)
}

const styles = StyleSheet.create(theme => ({
	row: { flexDirection: 'row', minHeight: theme.minTouchSize },
	name: {
		flex: 1,
		alignItems: 'flex-start',
		justifyContent: 'center',
		gap: 2,
		paddingVertical: theme.space.sm,
		paddingStart: theme.space.md,
		paddingEnd: theme.space.xs
	},
	cell: { width: 54, alignItems: 'center', justifyContent: 'center' },
	highlightedCell: { backgroundColor: theme.colors.primarySoft }
}))
