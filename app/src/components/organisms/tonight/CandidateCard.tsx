import { Avatar, Poster, Text, Touchable } from '@components/atoms'
import { ReasonText } from '@components/molecules'
import { useFormatter } from '@i18n'
import type { JourneyTitle } from '@sahra/contract'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

interface Props {
	title: JourneyTitle
	width: number
	disabled: boolean
	onPress: () => void
}

export const CandidateCard: FC<Props> = ({ title, width, disabled, onPress }) => {
	const { t } = useTranslation('tonight')
	const formatter = useFormatter()
	const name = formatter.getTitleName(title)
	const details = formatter.joinDetails([
		formatter.formatTitleDetails(title, 1),
		title.runtime !== null && formatter.formatRuntime(title.runtime)
	])
	const synopsis = formatter.selectText({ ar: title.synopsisAr, en: title.synopsisEn })
	const review = title.reviews.find(({ oneLinerAr, oneLinerEn }) => oneLinerAr || oneLinerEn)

	return (
		<Touchable
			aria-label={t('choose', { name })}
			accessibilityHint={`${details}. ${synopsis}`}
			disabled={disabled}
			onPress={onPress}
			style={styles.card(width)}>
			<Poster title={title} width={width} hasScore />
			<View style={styles.texts}>
				<Text variant='bodyStrong' numberOfLines={3}>
					{name}
				</Text>
				<Text variant='caption' color='textMuted'>
					{details}
				</Text>
				<ReasonText reason={title.reason} />
				{synopsis !== '' && (
					<Text variant='caption' numberOfLines={5} style={styles.synopsis}>
						{synopsis}
					</Text>
				)}
			</View>
			{review && (
				<View style={styles.review}>
					<Text variant='bodySmall' numberOfLines={5}>
						{formatter.selectText({ ar: review.oneLinerAr, en: review.oneLinerEn })}
					</Text>
					<View style={styles.critic}>
						<Avatar critic={review.critic} size={20} />
						<Text variant='caption' color='textMuted' numberOfLines={1} style={styles.criticName}>
							{formatter.getCriticName(review.critic)}
						</Text>
					</View>
				</View>
			)}
		</Touchable>
	)
}

const styles = StyleSheet.create(theme => ({
	card: (width: number) => ({
		width,
		flexGrow: 1,
		overflow: 'hidden',
		borderRadius: theme.radius.control,
		backgroundColor: theme.colors.surface
	}),
	texts: { flexGrow: 1, gap: 2, padding: 10 },
	review: { gap: 6, padding: 10, borderTopWidth: 1, borderTopColor: theme.colors.border },
	critic: { flexDirection: 'row', alignItems: 'center', gap: 6 },
	criticName: { flex: 1 },
	synopsis: { marginTop: theme.space.xs }
}))
