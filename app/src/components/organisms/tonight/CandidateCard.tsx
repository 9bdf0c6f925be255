import { Poster, Text, Touchable } from '@components/atoms'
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
	texts: { gap: 2, padding: 10 },
	synopsis: { marginTop: theme.space.xs }
}))
