import { Stack, Typography } from '@mui/material'
import type { FC } from 'react'
import { useTranslate } from 'react-admin'
import markUrl from '../assets/mark.svg'

export const Brand: FC<{ component?: 'h1' | 'p' }> = ({ component = 'p' }) => {
	const translate = useTranslate()
	return (
		<Stack direction='row' alignItems='center' gap={1.5}>
			<img src={markUrl} alt='' width={44} height={44} />
			<Typography component={component} fontSize={22} fontWeight={600} lineHeight={1.3}>
				{translate('common.brand')}
				<Typography component='span' display='block' variant='caption' color='textSecondary'>
					{translate('common.product')}
				</Typography>
			</Typography>
		</Stack>
	)
}
