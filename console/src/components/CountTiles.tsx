import { Box, Card, Typography } from '@mui/material'
import type { FC, PropsWithChildren } from 'react'
import { useTranslate } from 'react-admin'
import { Link } from 'react-router-dom'
import { useFormatter } from '../i18n/useFormatter'

interface CountTileProps {
	/** A translation key. */
	label: string
	count: number
	/** The colour of a count above zero. */
	color: 'primary' | 'success' | 'error' | 'textPrimary'
	to?: string
}

export const CountTile: FC<CountTileProps> = ({ label, count, color, to }) => {
	const translate = useTranslate()
	const { formatCount } = useFormatter()
	return (
		<Card
			{...(to && { component: Link, to })}
			sx={{ padding: 2, textDecoration: 'none', '&[href]:hover': { backgroundColor: 'secondary.dark' } }}>
			<Typography variant='h1' component='p' color={count > 0 ? color : 'textSecondary'}>
				{formatCount(count)}
			</Typography>
			<Typography variant='body2'>{translate(label)}</Typography>
		</Card>
	)
}

export const CountTiles: FC<PropsWithChildren> = ({ children }) => (
	<Box display='grid' gap={2} gridTemplateColumns='repeat(auto-fit, minmax(136px, 1fr))'>
		{children}
	</Box>
)
