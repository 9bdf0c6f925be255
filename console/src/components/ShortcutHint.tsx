import { Box } from '@mui/material'
import type { FC } from 'react'
import { RADII } from '../theme/colors'

export const ShortcutHint: FC<{ keys: string }> = ({ keys }) => (
	<Box
		component='kbd'
		aria-hidden
		sx={{
			display: { xs: 'none', md: 'inline' },
			marginInlineStart: 1.5,
			paddingInline: 0.75,
			borderRadius: RADII.poster,
			backgroundColor: 'rgba(0, 0, 0, 0.16)',
			typography: 'caption'
		}}>
		{keys}
	</Box>
)
