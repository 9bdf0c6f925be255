import { Box, Card, Stack, Typography } from '@mui/material'
import type { FC, PropsWithChildren, ReactNode } from 'react'
import { useTranslate } from 'react-admin'

/** A card. `title` is a translation key. */
export const Section: FC<PropsWithChildren<{ title?: string; action?: ReactNode }>> = ({ title, action, children }) => {
	const translate = useTranslate()
	return (
		<Card
			component='section'
			sx={{ display: 'flex', flexDirection: 'column', gap: 0.5, paddingInline: 3, paddingBlock: 2.5 }}>
			{title && (
				<Stack
					direction='row'
					alignItems='center'
					justifyContent='space-between'
					flexWrap='wrap'
					gap={1}
					marginBottom={1}>
					<Typography variant='h2'>{translate(title)}</Typography>
					{action}
				</Stack>
			)}
			{children}
		</Card>
	)
}

/** Lays out its children side by side with the relative `weights`, and in one column on a narrow screen. */
export const Columns: FC<PropsWithChildren<{ weights?: number[] }>> = ({ weights = [1, 1], children }) => (
	<Box
		display='grid'
		columnGap={2}
		rowGap={1}
		alignItems='start'
		gridTemplateColumns={{ xs: 'minmax(0, 1fr)', sm: weights.map(weight => `minmax(0, ${weight}fr)`).join(' ') }}>
		{children}
	</Box>
)
