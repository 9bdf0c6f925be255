import { useLinkTo } from '@react-navigation/native'
import type { PushTarget } from '@sahra/contract'
import { useServices } from '@services'
import { useMarkNoticeReadMutation } from '@store/notifications'
import { type FC, useEffect, useEffectEvent } from 'react'

/** Opens the screen of a pressed notification and marks its notice as read. */
export const NoticeLinkHandler: FC = () => {
	const { push } = useServices()
	const linkTo = useLinkTo()
	const [markNoticeRead] = useMarkNoticeReadMutation()

	const openTarget = useEffectEvent(({ noticeId, path }: PushTarget) => {
		linkTo(`/${path}`)
		void markNoticeRead({ noticeId, includesOlder: false })
	})
	useEffect(() => push.onMessagePress(target => openTarget(target)), [push])

	return null
}
