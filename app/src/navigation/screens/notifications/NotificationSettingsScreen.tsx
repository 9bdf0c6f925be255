import { Text } from '@components/atoms'
import { CardsSkeleton, ListGroup, QueryContent, Screen, ScrollContent } from '@components/molecules'
import { NotificationPrompt, NotificationToggle } from '@components/organisms/notifications'
import { NOTICE_KINDS, type NoticeKind, PREF_NAMES_BY_NOTICE_KIND } from '@sahra/contract'
import { useServices } from '@services'
import { useAppDispatch, useAppSelector } from '@store'
import {
	enablePush,
	selectPushPermission,
	selectReceivesNotices,
	useGetNotificationPrefsQuery,
	useSetNotificationPrefMutation
} from '@store/notifications'
import { upgradeSheetOpened } from '@store/ui'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

export const NotificationSettingsScreen: FC = () => {
	const { t } = useTranslation('notifications')
	const dispatch = useAppDispatch()
	const { push } = useServices()
	const permission = useAppSelector(selectPushPermission)
	const access = useAppSelector(selectReceivesNotices) ? permission : 'locked'
	const query = useGetNotificationPrefsQuery(undefined, { refetchOnMountOrArgChange: true })
	const [setPref] = useSetNotificationPrefMutation()

	const openUpgradeSheet = (): unknown => dispatch(upgradeSheetOpened({ message: t('locked.message') }))
	const toggleKind = (kind: NoticeKind, isEnabled: boolean): void => {
		if (access === 'locked') openUpgradeSheet()
		else void setPref({ name: PREF_NAMES_BY_NOTICE_KIND[kind], isEnabled })
	}

	return (
		<Screen title={t('settings')}>
			<QueryContent query={query} skeleton={<CardsSkeleton cardHeight={64} />}>
				{prefs => (
					<ScrollContent isNarrow>
						{access === 'locked' && <NotificationPrompt reason={access} onPress={openUpgradeSheet} />}
						{access === 'undetermined' && <NotificationPrompt reason={access} onPress={() => dispatch(enablePush())} />}
						{access === 'denied' && <NotificationPrompt reason={access} onPress={push.openSettings} />}
						<ListGroup>
							{NOTICE_KINDS.map(kind => (
								<NotificationToggle
									key={kind}
									kind={kind}
									value={access !== 'locked' && prefs[PREF_NAMES_BY_NOTICE_KIND[kind]]}
									isLocked={access === 'locked'}
									disabled={access === 'denied'}
									onValueChange={isEnabled => toggleKind(kind, isEnabled)}
								/>
							))}
						</ListGroup>
						<Text variant='caption' color='textMuted' align='center'>
							{t('quietHours')}
						</Text>
					</ScrollContent>
				)}
			</QueryContent>
		</Screen>
	)
}
