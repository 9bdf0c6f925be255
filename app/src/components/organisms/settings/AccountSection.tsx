import { ConfirmSheet, ListGroup, ListRow } from '@components/molecules'
import { isolateText, LEFT_TO_RIGHT_MARK, useFormatter } from '@i18n'
import { LogOutIcon, TrashIcon } from '@icons'
import { useAppNavigation } from '@navigation'
import { useAppDispatch, useAppSelector } from '@store'
import { selectPendingEditCount } from '@store/library'
import { selectUser, signOut } from '@store/session'
import { type FC, useState, useTransition } from 'react'
import { useTranslation } from 'react-i18next'

export const AccountSection: FC = () => {
	const { t } = useTranslation('settings')
	const { language } = useFormatter()
	const dispatch = useAppDispatch()
	const navigation = useAppNavigation()
	const user = useAppSelector(selectUser)
	const hasPendingEdits = useAppSelector(selectPendingEditCount) > 0
	const [isConfirming, setIsConfirming] = useState(false)
	const [isSigningOut, startSignOut] = useTransition()
	const phone = user?.phone ? LEFT_TO_RIGHT_MARK + user.phone : undefined

	return (
		<>
			<ListGroup>
				<ListRow
					icon={LogOutIcon}
					label={t('signOut')}
					description={user?.email ? isolateText(user.email, language) : phone}
					endAccessory={null}
					onPress={() => setIsConfirming(true)}
				/>
				<ListRow
					icon={TrashIcon}
					label={t('deleteAccount')}
					color='danger'
					onPress={() => navigation.navigate('DeleteAccount')}
				/>
			</ListGroup>
			<ConfirmSheet
				title={t('signOut')}
				message={t(hasPendingEdits ? 'signOutPendingMessage' : 'signOutMessage')}
				confirmLabel={t('signOut')}
				isOpen={isConfirming}
				isLoading={isSigningOut}
				onClose={() => setIsConfirming(false)}
				onConfirm={() => startSignOut(() => dispatch(signOut()))}
			/>
		</>
	)
}
