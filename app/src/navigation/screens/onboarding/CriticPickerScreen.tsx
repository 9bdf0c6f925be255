import { Button } from '@components/atoms'
import { Screen } from '@components/molecules'
import { CriticGrid } from '@components/organisms/critics'
import { usePagedQuery } from '@hooks'
import { useAppDispatch, useAppSelector } from '@store'
import { selectFollowOverrides, useListCriticsInfiniteQuery } from '@store/critics'
import { criticPickerCompleted } from '@store/session'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

export const CriticPickerScreen: FC = () => {
	const { t } = useTranslation('onboarding')
	const dispatch = useAppDispatch()
	const { items: critics = [] } = usePagedQuery(useListCriticsInfiniteQuery())
	const followOverrides = useAppSelector(selectFollowOverrides)
	const hasFollows = critics.some(critic => followOverrides[critic.id] ?? critic.followed)

	return (
		<Screen
			title={t('criticsTitle')}
			footer={
				<Button
					label={hasFollows ? t('continue', { ns: 'common' }) : t('skip')}
					variant={hasFollows ? 'primary' : 'secondary'}
					onPress={() => dispatch(criticPickerCompleted())}
				/>
			}>
			<CriticGrid message={t('criticsMessage')} />
		</Screen>
	)
}
