import { Button } from '@components/atoms'
import { useOpenLink } from '@hooks'
import { useFormatter } from '@i18n'
import { PlayIcon } from '@icons'
import type { Offer } from '@sahra/contract'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

export const TitleStartButton: FC<{ offer: Offer; variant?: 'primary' | 'tonight' }> = ({ offer, variant }) => {
	const { t } = useTranslation('tonight')
	const service = useFormatter().getServiceName(offer)
	const openLink = useOpenLink()
	return (
		<Button
			label={t('start', { service })}
			icon={PlayIcon}
			variant={variant}
			onPress={() => openLink(offer.deepLink, offer.webUrl)}
		/>
	)
}
