import { Button, Logo, NightSky, Text } from '@components/atoms'
import { ScrollContent } from '@components/molecules'
import type { OnboardingScreenProps } from '@navigation'
import { LANGUAGES } from '@sahra/contract'
import { useAppDispatch, useAppSelector } from '@store'
import { languageSelected, selectLanguage } from '@store/session'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

export const WelcomeScreen: FC<OnboardingScreenProps<'Welcome'>> = ({ navigation }) => {
	const { t } = useTranslation('onboarding')
	const dispatch = useAppDispatch()
	const currentLanguage = useAppSelector(selectLanguage)

	return (
		<View style={styles.screen}>
			<ScrollContent isNarrow>
				<View style={styles.hero}>
					<NightSky />
					<Logo size={128} />
					<Text
						role='heading'
						variant='display'
						color='onImage'
						align='center'
						maxFontSizeMultiplier={1.3}
						style={styles.name}>
						{t('appName', { ns: 'common' })}
					</Text>
					<Text color='onImageMuted' align='center'>
						{t('tagline')}
					</Text>
				</View>
				<View style={styles.languages}>
					{LANGUAGES.map(language => (
						<Button
							key={language}
							label={t(`languageNames.${language}`)}
							variant={language === currentLanguage ? 'primary' : 'secondary'}
							style={styles.language}
							onPress={() => {
								dispatch(languageSelected(language))
								navigation.navigate('Country')
							}}
						/>
					))}
				</View>
			</ScrollContent>
		</View>
	)
}

const styles = StyleSheet.create((theme, runtime) => ({
	screen: { flex: 1, paddingTop: runtime.insets.top + theme.space.sm },
	hero: {
		flexGrow: 1,
		alignItems: 'center',
		justifyContent: 'center',
		overflow: 'hidden',
		padding: theme.space.xxl,
		borderRadius: theme.space.xl,
		backgroundColor: theme.colors.nightTop
	},
	name: { fontSize: 48, lineHeight: 80 },
	languages: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.sm },
	language: { flexGrow: 1, minWidth: '45%' }
}))
