import { CardsSkeleton, QueryContent, Screen } from '@components/molecules'
import { ExpertGate, ExpertSettingsForm } from '@components/organisms/experts'
import { useGetExpertProfileQuery } from '@store/experts'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

const ExpertSettings: FC = () => {
	const query = useGetExpertProfileQuery(undefined, { refetchOnMountOrArgChange: true, refetchOnFocus: true })
	return (
		<QueryContent query={query} skeleton={<CardsSkeleton cardHeight={112} />}>
			{profile => <ExpertSettingsForm profile={profile} />}
		</QueryContent>
	)
}

export const ExpertSettingsScreen: FC = () => {
	const { t } = useTranslation('settings')
	return (
		<Screen title={t('expertProfile')}>
			<ExpertGate>
				<ExpertSettings />
			</ExpertGate>
		</Screen>
	)
}
