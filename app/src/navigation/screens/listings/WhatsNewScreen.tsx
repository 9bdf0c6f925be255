import { EmptyState, QueryContent, Screen } from '@components/molecules'
import { ArrivalList, ArrivalListSkeleton, FilterChips } from '@components/organisms/listings'
import { useCachedQuery, usePagedQuery } from '@hooks'
import { useFormatter } from '@i18n'
import { SparklesIcon } from '@icons'
import { whatsNewPageSchema } from '@sahra/contract'
import { useAppSelector } from '@store'
import { useListArrivalsInfiniteQuery } from '@store/listings'
import { selectCountry } from '@store/session'
import { type FC, useState } from 'react'
import { useTranslation } from 'react-i18next'

const Arrivals: FC = () => {
	const { t } = useTranslation('listings')
	const formatter = useFormatter()
	const [serviceId, setServiceId] = useState<string>()
	const cacheName = `whatsNew:${serviceId ?? ''}`
	const arrivals = usePagedQuery(useListArrivalsInfiniteQuery({ service: serviceId }, { refetchOnFocus: true }))
	const query = useCachedQuery(cacheName, whatsNewPageSchema, arrivals)

	const emptyState = (
		<EmptyState
			icon={SparklesIcon}
			title={t('whatsNew.emptyTitle')}
			message={t('whatsNew.emptyMessage')}
			action={serviceId ? { label: t('whatsNew.showAllServices'), onPress: () => setServiceId(undefined) } : undefined}
		/>
	)

	return (
		<>
			<FilterChips
				options={query.currentData?.services}
				getKey={service => service.serviceId}
				getLabel={formatter.getServiceName}
				allLabel={t('whatsNew.allServices')}
				selectedKey={serviceId}
				onSelect={setServiceId}
			/>
			<QueryContent query={query} skeleton={<ArrivalListSkeleton />}>
				{firstPage => <ArrivalList key={cacheName} firstPage={firstPage} query={arrivals} emptyState={emptyState} />}
			</QueryContent>
		</>
	)
}

export const WhatsNewScreen: FC = () => {
	const { t } = useTranslation('listings')
	const country = useAppSelector(selectCountry)
	return (
		<Screen title={t('whatsNew.title')}>
			{/* The key clears the selected service when the country changes. */}
			<Arrivals key={country} />
		</Screen>
	)
}
