import { Logo, NightSky, Poster, Text } from '@components/atoms'
import { useFormatter } from '@i18n'
import type { JourneyTitle } from '@sahra/contract'
import type { FC, Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

const MAX_ONE_LINER_COUNT = 2

/** The winner of a journey. This view is also the shared image. */
export const ResultCard: FC<{ title: JourneyTitle; ref: Ref<View> }> = ({ title, ref }) => {
	const { t } = useTranslation(['tonight', 'common', 'home'])
	const formatter = useFormatter()
	const quotedReviews = title.reviews
		.filter(review => review.oneLinerAr || review.oneLinerEn)
		.slice(0, MAX_ONE_LINER_COUNT)

	return (
		// Android removes layout-only views unless collapsable is false, and a removed view cannot be captured.
		<View ref={ref} collapsable={false} style={styles.card}>
			<NightSky />
			<Text variant='bodyStrong' color='amber' align='center'>
				{t('winner')}
			</Text>
			<View style={styles.poster}>
				<Poster title={title} width={164} hasScore />
			</View>
			<View>
				<Text role='heading' variant='title' color='onImage' align='center'>
					{formatter.getTitleName(title)}
				</Text>
				<Text variant='caption' color='onImageMuted' align='center'>
					{formatter.joinDetails([
						formatter.formatTitleDetails(title),
						title.runtime !== null && formatter.formatRuntime(title.runtime)
					])}
				</Text>
			</View>
			{quotedReviews.map(review => (
				<View key={review.id}>
					<Text variant='bodySmall' color='onImage' align='center'>
						{formatter.selectText({ ar: review.oneLinerAr, en: review.oneLinerEn })}
					</Text>
					<Text variant='captionStrong' color='amber' align='center'>
						{t('home:reasons.followedCritic', {
							score: formatter.formatScore(review.score),
							name: formatter.getCriticName(review.critic)
						})}
					</Text>
				</View>
			))}
			<View style={styles.brand}>
				<Logo size={20} />
				<Text variant='captionStrong' color='onImageMuted'>
					{t('common:appName')}
				</Text>
			</View>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	card: {
		gap: theme.space.md,
		overflow: 'hidden',
		paddingHorizontal: theme.space.xl,
		paddingVertical: theme.space.lg,
		borderRadius: 20,
		backgroundColor: theme.colors.nightTop
	},
	poster: { alignSelf: 'center', borderRadius: theme.radius.poster, boxShadow: '0 0 48px rgba(255, 181, 71, 0.35)' },
	brand: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 }
}))
