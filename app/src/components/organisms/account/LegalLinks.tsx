import { Button } from '@components/atoms'
import { useOpenLink } from '@hooks'
import { useServices } from '@services'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

const LEGAL_PAGES = ['terms', 'privacyPolicy'] as const

export const LegalLinks: FC = () => {
	const { t } = useTranslation('settings')
	const { legalUrls } = useServices()
	const openLink = useOpenLink()
	return (
		<View style={styles.links}>
			{LEGAL_PAGES.map(page => (
				<Button
					key={page}
					role='link'
					label={t(page)}
					variant='text'
					isCompact
					onPress={() => openLink(legalUrls[page])}
				/>
			))}
		</View>
	)
}

const styles = StyleSheet.create({ links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' } })
