import { Text } from '@components/atoms'
import { OfferList, Section } from '@components/molecules'
import { useFormatter } from '@i18n'
import { COUNTRY_LABELS, type Offer } from '@sahra/contract'
import { useAppSelector } from '@store'
import { selectCountry } from '@store/session'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

export const TitleOffers: FC<{ offers: Offer[] }> = ({ offers }) => {
	const { t } = useTranslation('title')
	const { language } = useFormatter()
	const country = useAppSelector(selectCountry)

	return (
		<Section title={t('streaming')}>
			{offers.length > 0 ? (
				<OfferList offers={offers} />
			) : (
				<Text variant='bodySmall' color='textMuted'>
					{t('noOffers', { country: country && COUNTRY_LABELS[country][language] })}
				</Text>
			)}
		</Section>
	)
}
