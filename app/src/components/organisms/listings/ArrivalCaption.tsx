import { Text } from '@components/atoms'
import { useFormatter } from '@i18n'
import type { Arrival } from '@sahra/contract'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

/** Says on which service a title arrived, and when. */
export const ArrivalCaption: FC<{ arrival: Arrival; isOnImage?: boolean }> = ({ arrival, isOnImage }) => {
	const { t } = useTranslation(['listings', 'common'])
	const formatter = useFormatter()
	const { daysAgo } = arrival

	return (
		<View>
			<Text variant='captionStrong' color={isOnImage ? 'onImage' : 'link'}>
				{formatter.getServiceName(arrival)}
			</Text>
			<Text variant='caption' color={isOnImage ? 'onImageMuted' : 'textMuted'}>
				{daysAgo > 1
					? t('common:daysAgo', { count: daysAgo })
					: t(daysAgo === 0 ? 'whatsNew.today' : 'whatsNew.yesterday')}
			</Text>
		</View>
	)
}
