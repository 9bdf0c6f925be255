import { Button, Text } from '@components/atoms'
import { Screen, ScrollContent } from '@components/molecules'
import { CountryList } from '@components/organisms/settings'
import type { OnboardingScreenProps } from '@navigation'
import { COUNTRIES } from '@sahra/contract'
import { useServices } from '@services'
import { useAppDispatch, useAppSelector } from '@store'
import { countrySelected, selectCountry } from '@store/session'
import { type FC, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

export const CountryScreen: FC<OnboardingScreenProps<'Country'>> = ({ navigation }) => {
	const { t } = useTranslation('onboarding')
	const dispatch = useAppDispatch()
	const { countryCode } = useServices().device.getLocale()
	const deviceCountry = COUNTRIES.find(country => country === countryCode) ?? null
	const [country, setCountry] = useState(useAppSelector(selectCountry) ?? deviceCountry)

	const confirmCountry = (): void => {
		if (!country) return
		dispatch(countrySelected(country))
		navigation.navigate('SignIn')
	}

	return (
		<Screen footer={<Button label={t('continue', { ns: 'common' })} disabled={!country} onPress={confirmCountry} />}>
			<ScrollContent isNarrow>
				<View>
					<Text role='heading' variant='display'>
						{t('countryTitle')}
					</Text>
					<Text color='textMuted'>{t('countryMessage')}</Text>
				</View>
				<CountryList selectedCountry={country} onSelect={setCountry} />
			</ScrollContent>
		</Screen>
	)
}
