import { Stack, Typography } from '@mui/material'
import { type FC, type PropsWithChildren, type ReactNode, useEffect } from 'react'
import { useTranslate } from 'react-admin'

const MAX_WIDTHS = { table: 1400, form: 920 }

interface PageProps extends PropsWithChildren {
	/** A translation key, as is `description`. */
	title: string
	description?: string
	actions?: ReactNode
	layout?: keyof typeof MAX_WIDTHS
}

export const Page: FC<PageProps> = ({ title, description, actions, layout = 'table', children }) => {
	const translate = useTranslate()

	useEffect(() => {
		document.title = `${translate(title)} · ${translate('common.brand')}`
	}, [title, translate])

	return (
		<Stack gap={2} maxWidth={MAX_WIDTHS[layout]} marginInline='auto'>
			<Stack direction='row' alignItems='center' flexWrap='wrap' gap={1}>
				<Typography variant='h1' flexGrow={1}>
					{translate(title)}
				</Typography>
				{actions}
				{description && (
					<Typography color='textSecondary' width='100%'>
						{translate(description)}
					</Typography>
				)}
			</Stack>
			{children}
		</Stack>
	)
}
