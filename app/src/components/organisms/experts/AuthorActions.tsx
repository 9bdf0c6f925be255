import { Button, Text } from '@components/atoms'
import { ListGroup, ListRow } from '@components/molecules'
import { LockIcon, PencilIcon, PinIcon, PinOffIcon, TrashIcon } from '@icons'
import { useAppNavigation } from '@navigation'
import type { Review } from '@sahra/contract'
import { useAppDispatch } from '@store'
import { useDeleteExpertScoreMutation, useSetCommentPinnedMutation } from '@store/experts'
import { toastShown } from '@store/ui'
import { type FC, useState } from 'react'
import { useTranslation } from 'react-i18next'

/** The menu of the user's own score. It confirms in place, because iOS cannot present two modals at once. */
export const AuthorActions: FC<{ review: Review; onClose: () => void }> = ({ review, onClose }) => {
	const { t } = useTranslation(['experts', 'common'])
	const dispatch = useAppDispatch()
	const navigation = useAppNavigation()
	const [setPinned] = useSetCommentPinnedMutation()
	const [deleteExpertScore] = useDeleteExpertScoreMutation()
	const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false)
	const isPinned = Boolean(review.expertScore?.pinned)

	const openEditor = (): void => {
		onClose()
		navigation.push('ExpertScore', { titleId: review.titleId })
	}
	const openVerification = (): void => {
		onClose()
		navigation.push('ExpertSettings')
	}
	const togglePin = async (): Promise<void> => {
		onClose()
		await setPinned({ scoreId: review.id, pinned: !isPinned })
	}
	const deleteScore = async (): Promise<void> => {
		onClose()
		const { error } = await deleteExpertScore(review.id)
		if (!error) dispatch(toastShown({ message: t('menu.deleted') }))
	}

	if (isConfirmingDeletion) {
		return (
			<>
				<Text color='textMuted'>{t('menu.deleteMessage')}</Text>
				<Button label={t('menu.delete')} variant='danger' onPress={deleteScore} />
				<Button label={t('common:cancel')} variant='secondary' onPress={onClose} />
			</>
		)
	}

	const pinRow = review.critic.isVerifiedExpert ? (
		<ListRow
			icon={isPinned ? PinOffIcon : PinIcon}
			label={t(isPinned ? 'menu.unpin' : 'menu.pin')}
			endAccessory={null}
			onPress={togglePin}
		/>
	) : (
		<ListRow
			icon={LockIcon}
			label={t('menu.pin')}
			description={t('menu.pinNeedsVerification')}
			onPress={openVerification}
		/>
	)
	return (
		<ListGroup>
			<ListRow icon={PencilIcon} label={t('menu.edit')} onPress={openEditor} />
			{review.expertScore?.comment !== '' && pinRow}
			<ListRow
				icon={TrashIcon}
				color='danger'
				label={t('menu.delete')}
				endAccessory={null}
				onPress={() => setIsConfirmingDeletion(true)}
			/>
		</ListGroup>
	)
}
