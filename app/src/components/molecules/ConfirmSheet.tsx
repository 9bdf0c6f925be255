import { Button, Text } from '@components/atoms'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { Sheet, type SheetProps } from './Sheet'

interface Props extends Omit<SheetProps, 'children'> {
	message: string
	confirmLabel: string
	isLoading?: boolean
	onConfirm: () => unknown
}

/** Asks before a destructive action. */
export const ConfirmSheet: FC<Props> = ({ message, confirmLabel, isLoading, onConfirm, ...props }) => {
	const { t } = useTranslation()
	return (
		<Sheet {...props}>
			<Text color='textMuted'>{message}</Text>
			<Button label={confirmLabel} variant='danger' isLoading={isLoading} onPress={onConfirm} />
			<Button label={t('cancel')} variant='secondary' onPress={props.onClose} />
		</Sheet>
	)
}
