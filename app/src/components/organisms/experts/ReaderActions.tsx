import { Text } from '@components/atoms'
import { ListGroup, ListRow } from '@components/molecules'
import { useFormatter } from '@i18n'
import { BanIcon, FlagIcon } from '@icons'
import { REPORT_REASONS, type ReportReason, type Review } from '@sahra/contract'
import { useAppDispatch } from '@store'
import { useSetFollowedMutation } from '@store/critics'
import { useReportCommentMutation, useSetExpertBlockedMutation } from '@store/experts'
import { toastShown } from '@store/ui'
import { type FC, useState } from 'react'
import { useTranslation } from 'react-i18next'

/** The menu of another Expert's score: report the comment or block its author. */
export const ReaderActions: FC<{ review: Review; onClose: () => void }> = ({ review, onClose }) => {
	const { t } = useTranslation('experts')
	const dispatch = useAppDispatch()
	const name = useFormatter().getCriticName(review.critic)
	const [reportComment] = useReportCommentMutation()
	const [setBlocked] = useSetExpertBlockedMutation()
	const [setFollowed] = useSetFollowedMutation()
	const [isChoosingReason, setIsChoosingReason] = useState(false)

	const sendReport = async (reason: ReportReason): Promise<void> => {
		onClose()
		const { error } = await reportComment({ scoreId: review.id, reason })
		if (!error) dispatch(toastShown({ message: t('menu.reported') }))
	}
	const blockExpert = async (): Promise<void> => {
		onClose()
		const { error } = await setBlocked({ criticId: review.criticId, isBlocked: true })
		if (error) return
		dispatch(toastShown({ message: t('menu.blocked') }))
		// The server has already unfollowed. This updates the device's follow override, which FollowButton prefers.
		if (review.followed) await setFollowed({ criticId: review.criticId, followed: false })
	}

	if (isChoosingReason) {
		return (
			<>
				<Text color='textMuted'>{t('menu.reportPrompt')}</Text>
				<ListGroup>
					{REPORT_REASONS.map(reason => (
						<ListRow
							key={reason}
							label={t(`menu.reasons.${reason}`)}
							endAccessory={null}
							onPress={() => sendReport(reason)}
						/>
					))}
				</ListGroup>
			</>
		)
	}
	return (
		<ListGroup>
			{review.expertScore?.comment !== '' && (
				<ListRow icon={FlagIcon} label={t('menu.report')} onPress={() => setIsChoosingReason(true)} />
			)}
			<ListRow
				icon={BanIcon}
				color='danger'
				label={t('menu.block', { name })}
				description={t('menu.blockDescription')}
				endAccessory={null}
				onPress={blockExpert}
			/>
		</ListGroup>
	)
}
