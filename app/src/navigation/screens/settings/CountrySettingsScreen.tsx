import { Text } from '@components/atoms'
import { Banner, Screen, ScrollContent } from '@components/molecules'
import { CountryList } from '@components/organisms/settings'
import { getErrorMessage, useAppSelector } from '@store'
import { selectCountry, useUpdateMeMutation } from '@store/session'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

export const CountrySettingsScreen: FC = () => {
	const { t } = useTranslation(['settings', 'onboarding'])
	const savedCountry = useAppSelector(selectCountry)
	const [updateMe, { error, isLoading, originalArgs }] = useUpdateMeMutation()
	const pendingCountry = isLoading ? originalArgs?.country : undefined

	return (
		<Screen title={t('country')} footer={error && <Banner isError message={getErrorMessage(error)} />}>
			<ScrollContent isNarrow>
				<Text color='textMuted'>{t('onboarding:countryMessage')}</Text>
				<CountryList
					selectedCountry={pendingCountry ?? savedCountry}
					onSelect={country => !isLoading && updateMe({ country })}
				/>
			</ScrollContent>
		</Screen>
	)
}
