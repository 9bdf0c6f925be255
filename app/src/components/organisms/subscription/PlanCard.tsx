import { Icon, Tag, Text, Touchable } from '@components/atoms'
import { CircleCheckIcon, CircleIcon } from '@icons'
import { getPlanId, type PlanId, PLANS } from '@sahra/contract'
import type { PlanPrices } from '@services'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

const MONTHS_PER_YEAR = 12

interface Props {
	planId: PlanId
	prices: PlanPrices
	isSelected: boolean
	onSelect: () => void
}

export const PlanCard: FC<Props> = ({ planId, prices, isSelected, onSelect }) => {
	const { t } = useTranslation(['subscription', 'common'])
	const { tier, period } = PLANS[planId]
	const price = prices[planId]
	if (!price) return null
	const monthlyAmount = prices[getPlanId(tier, 'monthly')]?.amount
	const savingPercent =
		period === 'yearly' && monthlyAmount
			? Math.floor(100 - (100 * price.amount) / (MONTHS_PER_YEAR * monthlyAmount))
			: 0

	return (
		<Touchable
			role='radio'
			aria-checked={isSelected}
			onPress={onSelect}
			style={[styles.card, isSelected && styles.selectedCard]}>
			<Icon source={isSelected ? CircleCheckIcon : CircleIcon} size={24} color={isSelected ? 'link' : 'textMuted'} />
			<View style={styles.texts}>
				<View style={styles.nameLine}>
					<Text variant='heading'>{t(`common:tiers.${tier}`)}</Text>
					<Text variant='bodyStrong'>{t(`prices.${period}`, { price: price.displayPrice })}</Text>
				</View>
				<Text variant='bodySmall' color='textMuted'>
					{t(`taglines.${tier}`)}
				</Text>
				{savingPercent > 0 && <Tag label={t('saving', { percent: savingPercent })} />}
			</View>
		</Touchable>
	)
}

const styles = StyleSheet.create(theme => ({
	card: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: theme.space.md,
		padding: 14,
		borderRadius: theme.radius.sheet,
		borderWidth: 2,
		borderColor: theme.colors.surface,
		backgroundColor: theme.colors.surface
	},
	selectedCard: { borderColor: theme.colors.accent },
	texts: { flex: 1, alignItems: 'flex-start', gap: theme.space.xs },
	nameLine: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignSelf: 'stretch',
		alignItems: 'center',
		justifyContent: 'space-between',
		columnGap: theme.space.sm
	}
}))
