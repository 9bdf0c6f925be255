import { Alert, Button, CircularProgress, Stack, Typography } from '@mui/material'
import type { FC, PropsWithChildren } from 'react'
import { useTranslate } from 'react-admin'

export const ErrorAlert: FC<{ error: Error | null; onRetry?: () => unknown }> = ({ error, onRetry }) => {
	const translate = useTranslate()
	if (!error) return null
	const retryButton = onRetry && (
		<Button color='inherit' onClick={() => onRetry()}>
			{translate('common.retry')}
		</Button>
	)
	return (
		<Alert severity='error' action={retryButton}>
			{translate(error.message, { _: error.message })}
		</Alert>
	)
}

export const LoadingState: FC = () => {
	const translate = useTranslate()
	return (
		<Stack alignItems='center' padding={6}>
			<CircularProgress aria-label={translate('ra.page.loading')} />
		</Stack>
	)
}

/** `message` is a translation key. */
export const EmptyState: FC<PropsWithChildren<{ message: string }>> = ({ message, children }) => {
	const translate = useTranslate()
	return (
		<Stack alignItems='center' gap={1} padding={5}>
			<Typography color='textSecondary' textAlign='center'>
				{translate(message)}
			</Typography>
			{children}
		</Stack>
	)
}
