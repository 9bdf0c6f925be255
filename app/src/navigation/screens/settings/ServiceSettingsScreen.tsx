import { Button, Text } from '@components/atoms'
import {
	Banner,
	CardsSkeleton,
	EmptyState,
	ListGroup,
	OptionRow,
	QueryContent,
	Screen,
	ScrollContent
} from '@components/molecules'
import { useFormatter } from '@i18n'
import { TvIcon } from '@icons'
import type { ScreenProps } from '@navigation'
import { getErrorMessage, useAppSelector } from '@store'
import { useListServicesQuery } from '@store/catalogue'
import { selectUser, useUpdateMeMutation } from '@store/session'
import { xor } from 'es-toolkit/array'
import { type FC, useState } from 'react'
import { useTranslation } from 'react-i18next'

export const ServiceSettingsScreen: FC<ScreenProps<'ServiceSettings'>> = ({ navigation }) => {
	const { t } = useTranslation('settings')
	const formatter = useFormatter()
	const query = useListServicesQuery()
	const [serviceIds, setServiceIds] = useState(useAppSelector(selectUser)?.serviceIds ?? [])
	const [updateMe, { error, isLoading }] = useUpdateMeMutation()

	const saveServices = async (): Promise<void> => {
		const result = await updateMe({ serviceIds })
		if (result.data) navigation.goBack()
	}

	const footer = (
		<>
			{error && <Banner isError message={getErrorMessage(error)} />}
			<Button label={t('save', { ns: 'common' })} isLoading={isLoading} onPress={saveServices} />
		</>
	)

	return (
		<Screen title={t('services')} footer={Boolean(query.currentData?.items.length) && footer}>
			<QueryContent query={query} skeleton={<CardsSkeleton cardHeight={54} />}>
				{({ items }) =>
					items.length === 0 ? (
						<EmptyState icon={TvIcon} title={t('noServicesTitle')} message={t('noServicesMessage')} />
					) : (
						<ScrollContent isNarrow>
							<Text color='textMuted'>{t('servicesMessage')}</Text>
							<ListGroup>
								{items.map(service => (
									<OptionRow
										key={service.serviceId}
										role='checkbox'
										label={formatter.getServiceName(service)}
										isSelected={serviceIds.includes(service.serviceId)}
										onPress={() => setServiceIds(xor(serviceIds, [service.serviceId]))}
									/>
								))}
							</ListGroup>
						</ScrollContent>
					)
				}
			</QueryContent>
		</Screen>
	)
}
