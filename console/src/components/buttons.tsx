import UploadIcon from '@mui/icons-material/FileUploadOutlined'
import { Button, type ButtonProps, Stack } from '@mui/material'
import type { AxiosRequestConfig } from 'axios'
import { type ChangeEvent, type FC, type PropsWithChildren, useRef } from 'react'
import { useTranslate } from 'react-admin'
import { Link } from 'react-router-dom'
import { useAction } from '../api/useAction'

interface LabelledButtonProps extends Pick<ButtonProps, 'color' | 'variant' | 'startIcon'> {
	/** A translation key. */
	label: string
}

export const LinkButton: FC<LabelledButtonProps & { to: string }> = ({ label, ...buttonProps }) => {
	const translate = useTranslate()
	return (
		<Button component={Link} {...buttonProps}>
			{translate(label)}
		</Button>
	)
}

interface ActionButtonProps extends LabelledButtonProps {
	request: AxiosRequestConfig
	successMessage?: string
}

/** Sends `request` when pressed. Inside a table, the press does not open the row. */
export const ActionButton: FC<ActionButtonProps> = ({
	label,
	request,
	successMessage = 'ra.notification.updated',
	...buttonProps
}) => {
	const translate = useTranslate()
	const action = useAction(successMessage)
	return (
		<Button
			variant='contained'
			color='secondary'
			loading={action.isPending}
			onClick={event => {
				event.stopPropagation()
				action.mutate(request)
			}}
			{...buttonProps}>
			{translate(label)}
		</Button>
	)
}

interface FileButtonProps {
	label: string
	accept: string
	isLoading: boolean
	onSelect: (file: File) => void
}

export const FileButton: FC<FileButtonProps> = ({ label, accept, isLoading, onSelect }) => {
	const translate = useTranslate()
	const inputRef = useRef<HTMLInputElement>(null)

	const handleChange = ({ target }: ChangeEvent<HTMLInputElement>): void => {
		const file = target.files?.[0]
		if (file) onSelect(file)
		// Clearing the value lets the same file be selected again after it is corrected.
		target.value = ''
	}

	return (
		<>
			<Button
				variant='contained'
				color='secondary'
				startIcon={<UploadIcon />}
				loading={isLoading}
				onClick={() => inputRef.current?.click()}>
				{translate(label)}
			</Button>
			<input ref={inputRef} type='file' accept={accept} hidden onChange={handleChange} />
		</>
	)
}

export const ButtonRow: FC<PropsWithChildren> = ({ children }) => (
	<Stack direction='row' gap={1}>
		{children}
	</Stack>
)
