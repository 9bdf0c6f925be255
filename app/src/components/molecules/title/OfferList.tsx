import { Icon } from '@components/atoms'
import { useOpenLink } from '@hooks'
import { useFormatter } from '@i18n'
import { ExternalLinkIcon, PlayIcon } from '@icons'
import type { Offer } from '@sahra/contract'
import { useAppSelector } from '@store'
import { selectUser } from '@store/session'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { ListGroup } from '../ListGroup'
import { ListRow } from '../ListRow'

export const OfferList: FC<{ offers: Offer[] }> = ({ offers }) => {
	const { t } = useTranslation('title')
	const formatter = useFormatter()
	const openLink = useOpenLink()
	const user = useAppSelector(selectUser)

	return (
		<ListGroup>
			{offers.map(offer => (
				<ListRow
					key={offer.serviceId}
					label={t('watchOn', { service: formatter.getServiceName(offer) })}
					description={user?.serviceIds.includes(offer.serviceId) ? t('myService') : undefined}
					startAccessory={
						<View style={styles.playTile}>
							<Icon source={PlayIcon} size={15} color='onPrimary' isFilled />
						</View>
					}
					endAccessory={<Icon source={ExternalLinkIcon} size={18} color='textMuted' isDirectional />}
					onPress={() => openLink(offer.deepLink, offer.webUrl)}
				/>
			))}
		</ListGroup>
	)
}

const styles = StyleSheet.create(theme => ({
	playTile: { padding: 9, borderRadius: 10, backgroundColor: theme.colors.primary }
}))
