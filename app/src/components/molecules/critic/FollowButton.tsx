import { Button } from '@components/atoms'
import { useFormatter } from '@i18n'
import { CheckIcon, PlusIcon } from '@icons'
import type { Critic } from '@sahra/contract'
import { useAppSelector } from '@store'
import { selectFollowOverrides, useSetFollowedMutation } from '@store/critics'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

export const FollowButton: FC<{ critic: Critic }> = ({ critic }) => {
	const { t } = useTranslation('critics')
	const name = useFormatter().getCriticName(critic)
	const isFollowed = useAppSelector(state => selectFollowOverrides(state)[critic.id]) ?? critic.followed
	const [setFollowed] = useSetFollowedMutation()

	return (
		<Button
			role='checkbox'
			aria-checked={isFollowed}
			aria-label={t('followCritic', { name })}
			label={t(isFollowed ? 'following' : 'follow')}
			icon={isFollowed ? CheckIcon : PlusIcon}
			variant={isFollowed ? 'secondary' : 'primary'}
			isCompact
			onPress={() => setFollowed({ criticId: critic.id, followed: !isFollowed })}
		/>
	)
}
