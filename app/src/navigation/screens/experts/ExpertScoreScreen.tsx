import { CardsSkeleton, QueryContent, Screen } from '@components/molecules'
import { ExpertGate, ExpertScoreForm } from '@components/organisms/experts'
import type { ScreenProps } from '@navigation'
import { useGetTitleQuery } from '@store/catalogue'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

export const ExpertScoreScreen: FC<ScreenProps<'ExpertScore'>> = ({ route }) => {
	const { t } = useTranslation('experts')
	const query = useGetTitleQuery(route.params.titleId)
	return (
		<Screen title={t('score.title')}>
			<ExpertGate>
				<QueryContent query={query} skeleton={<CardsSkeleton />}>
					{title => <ExpertScoreForm key={route.params.titleId} title={title} />}
				</QueryContent>
			</ExpertGate>
		</Screen>
	)
}
