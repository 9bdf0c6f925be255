import { Tag } from '@components/atoms'
import { BadgeCheckIcon } from '@icons'
import type { CriticSummary } from '@sahra/contract'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

export const ExpertStamp: FC<{ critic: CriticSummary }> = ({ critic }) => {
	const { t } = useTranslation('critics')
	if (critic.isVerifiedExpert) return <Tag label={t('verifiedExpert')} icon={BadgeCheckIcon} />
	return critic.isExpertUser ? <Tag label={t('expert')} /> : null
}
