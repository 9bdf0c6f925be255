import { Button, Card, Text } from '@components/atoms'
import { Banner, ConfirmSheet, Screen, ScrollContent } from '@components/molecules'
import { IconList, ManageSubscriptionButton } from '@components/organisms/subscription'
import { BadgeCheckIcon, LibraryBigIcon, TrashIcon, UserRoundIcon, UsersIcon } from '@icons'
import { getErrorMessage, useAppDispatch } from '@store'
import { deleteAccount } from '@store/account'
import { type FC, useState, useTransition } from 'react'
import { useTranslation } from 'react-i18next'

const DELETED_DATA = [
	{ key: 'identity', icon: UserRoundIcon },
	{ key: 'library', icon: LibraryBigIcon },
	{ key: 'activity', icon: UsersIcon },
	{ key: 'expert', icon: BadgeCheckIcon }
] as const

export const DeleteAccountScreen: FC = () => {
	const { t } = useTranslation('account')
	const dispatch = useAppDispatch()
	const [isConfirming, setIsConfirming] = useState(false)
	const [errorMessage, setErrorMessage] = useState<string>()
	const [isDeleting, startDeletion] = useTransition()

	const showError = (error: unknown): void => {
		setIsConfirming(false)
		setErrorMessage(getErrorMessage(error))
	}

	return (
		<Screen
			title={t('deleteTitle')}
			footer={
				<>
					{errorMessage !== undefined && <Banner isError message={errorMessage} />}
					<Button label={t('deleteAccount')} icon={TrashIcon} variant='danger' onPress={() => setIsConfirming(true)} />
				</>
			}>
			<ScrollContent isNarrow>
				<Text>{t('deleteMessage')}</Text>
				<IconList
					items={DELETED_DATA.map(({ key, icon }) => ({ icon, label: t(`deletedData.${key}`) }))}
					iconColor='danger'
				/>
				<Card>
					<Text role='heading' variant='bodyStrong'>
						{t('billingTitle')}
					</Text>
					<Text variant='bodySmall' color='textMuted'>
						{t('billingMessage')}
					</Text>
					<ManageSubscriptionButton />
				</Card>
			</ScrollContent>
			<ConfirmSheet
				title={t('confirmDeleteTitle')}
				message={t('confirmDeleteMessage')}
				confirmLabel={t('confirmDelete')}
				isOpen={isConfirming}
				isLoading={isDeleting}
				onClose={() => setIsConfirming(false)}
				onConfirm={() => startDeletion(() => dispatch(deleteAccount()).catch(showError))}
			/>
		</Screen>
	)
}
