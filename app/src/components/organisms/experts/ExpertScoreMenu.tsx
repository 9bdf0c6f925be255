import { IconButton } from '@components/atoms'
import { Sheet } from '@components/molecules'
import { useFormatter } from '@i18n'
import { EllipsisIcon } from '@icons'
import type { Review } from '@sahra/contract'
import { type FC, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AuthorActions } from './AuthorActions'
import { ReaderActions } from './ReaderActions'

export const ExpertScoreMenu: FC<{ review: Review }> = ({ review }) => {
	const { t } = useTranslation('experts')
	const name = useFormatter().getCriticName(review.critic)
	const [isOpen, setIsOpen] = useState(false)
	const closeMenu = (): void => setIsOpen(false)
	const isOwn = review.expertScore?.isOwn

	return (
		<>
			<IconButton
				icon={EllipsisIcon}
				color='textMuted'
				label={t('menu.open', { name })}
				onPress={() => setIsOpen(true)}
			/>
			<Sheet title={isOwn ? t('score.label') : name} isOpen={isOpen} onClose={closeMenu}>
				{isOwn ? (
					<AuthorActions review={review} onClose={closeMenu} />
				) : (
					<ReaderActions review={review} onClose={closeMenu} />
				)}
			</Sheet>
		</>
	)
}
