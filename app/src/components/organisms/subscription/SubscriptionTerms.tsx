import { Button, Text } from '@components/atoms'
import { LegalLinks } from '@components/organisms/account'
import { RefreshCwIcon } from '@icons'
import { useServices } from '@services'
import { useAppDispatch } from '@store'
import { restorePurchases } from '@store/subscription'
import { type FC, useTransition } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

/** The restore action, renewal terms and policy links that both stores require beside a subscription offer. */
export const SubscriptionTerms: FC = () => {
	const { t } = useTranslation('subscription')
	const dispatch = useAppDispatch()
	const { store } = useServices().subscriptions
	const [isRestoring, startRestore] = useTransition()
	return (
		<>
			<Button
				label={t('restore')}
				icon={RefreshCwIcon}
				variant='secondary'
				isLoading={isRestoring}
				onPress={() => startRestore(() => dispatch(restorePurchases()))}
			/>
			<View>
				<Text variant='caption' color='textMuted'>
					{t('renewalTerms', { store: t(`stores.${store}`) })}
				</Text>
				<LegalLinks />
			</View>
		</>
	)
}
