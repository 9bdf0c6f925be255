import { Text } from '@components/atoms'
import { type Formatter, useFormatter } from '@i18n'
import { GENRE_LABELS, type Reason } from '@sahra/contract'
import type { TFunction } from 'i18next'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

const formatReason = (reason: Reason, t: TFunction<'home'>, formatter: Formatter): string => {
	switch (reason.kind) {
		case 'followedCritic':
			return t('reasons.followedCritic', {
				score: formatter.formatScore(reason.score),
				name: formatter.selectText(reason.criticName)
			})
		case 'director':
		case 'similar':
			return t(`reasons.${reason.kind}`, { name: formatter.selectText(reason.titleName) })
		case 'actor':
			return t('reasons.actor', { name: formatter.selectText(reason.personName) })
		case 'genre':
			return t('reasons.genre', { name: formatter.selectText(GENRE_LABELS[reason.genre]) })
		case 'newOnService':
		case 'streaming':
			return t(`reasons.${reason.kind}`, { name: formatter.getServiceName(reason.service) })
		case 'acclaimed':
			return t('reasons.acclaimed', { score: formatter.formatScore(reason.appRating) })
		case 'popular':
		case 'discover':
			return t(`reasons.${reason.kind}`)
	}
}

export const ReasonText: FC<{ reason: Reason }> = ({ reason }) => {
	const { t } = useTranslation('home')
	const formatter = useFormatter()
	return (
		<Text variant='caption' color='link' numberOfLines={3}>
			{formatReason(reason, t, formatter)}
		</Text>
	)
}
