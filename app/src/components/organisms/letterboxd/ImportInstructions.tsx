import { Button, Card, Text } from '@components/atoms'
import { useOpenLink } from '@hooks'
import { ExternalLinkIcon } from '@icons'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

const LETTERBOXD_DATA_URL = 'https://letterboxd.com/settings/data/'

export const ImportInstructions: FC = () => {
	const { t } = useTranslation('letterboxd')
	const openLink = useOpenLink()
	return (
		<Card>
			<View>
				<Text role='heading' variant='title'>
					{t('introTitle')}
				</Text>
				<Text variant='bodySmall' color='textMuted'>
					{t('introMessage')}
				</Text>
			</View>
			{t('steps', { returnObjects: true }).map((step, index) => (
				<View key={step} style={styles.step}>
					<View style={styles.stepNumber}>
						<Text variant='label' color='link' align='center'>
							{index + 1}
						</Text>
					</View>
					<Text style={styles.stepText}>{step}</Text>
				</View>
			))}
			<Button
				role='link'
				label={t('openLetterboxd')}
				icon={ExternalLinkIcon}
				variant='secondary'
				isCompact
				onPress={() => openLink(LETTERBOXD_DATA_URL)}
			/>
		</Card>
	)
}

const styles = StyleSheet.create(theme => ({
	step: { flexDirection: 'row', alignItems: 'center', gap: theme.space.md },
	stepNumber: {
		minWidth: 30,
		minHeight: 30,
		justifyContent: 'center',
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors.primarySoft
	},
	stepText: { flex: 1 }
}))
