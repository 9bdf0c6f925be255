import LogoutIcon from '@mui/icons-material/LogoutOutlined'
import { Box, Button, ListItemButton, Stack, Typography } from '@mui/material'
import type { FC } from 'react'
import { IconButtonWithTooltip, useGetIdentity, useLogout, useTranslate } from 'react-admin'
import { Link, NavLink } from 'react-router-dom'
import { ShortcutHint } from '../components/ShortcutHint'
import { RADII } from '../theme/colors'
import { createTintStyle } from '../theme/tint'
import { Brand } from './Brand'
import { DASHBOARD_ITEM, NAVIGATION_GROUPS, type NavigationItem } from './navigationGroups'
import { PreferenceButtons } from './PreferenceButtons'

export const NEW_REVIEW_PATH = '/reviews/create'

const NavigationLink: FC<NavigationItem> = ({ path, label, Icon }) => {
	const translate = useTranslate()
	return (
		<ListItemButton
			component={NavLink}
			to={path}
			sx={theme => ({
				gap: 1.5,
				minHeight: 38,
				paddingInline: 1.5,
				borderRadius: RADII.control,
				fontSize: 14,
				'@media (pointer: coarse)': { minHeight: 44 },
				'&.active': { ...createTintStyle(theme, 'primary'), fontWeight: 600 }
			})}>
			<Icon fontSize='small' />
			{translate(label)}
		</ListItemButton>
	)
}

export const Sidebar: FC = () => {
	const translate = useTranslate()
	const logout = useLogout()
	const { identity } = useGetIdentity()
	return (
		<Stack component='nav' gap={2} padding={2} flexGrow={1}>
			<Brand />
			<Button component={Link} to={NEW_REVIEW_PATH} variant='contained' aria-keyshortcuts='Alt+N'>
				{translate('resources.reviews.create')}
				<ShortcutHint keys='Alt N' />
			</Button>
			<Stack gap={1.5} flexGrow={1}>
				<div>
					<NavigationLink {...DASHBOARD_ITEM} />
				</div>
				{Object.entries(NAVIGATION_GROUPS).map(([group, items]) => (
					<div key={group}>
						<Typography variant='caption' color='textSecondary' paddingInline={1.5}>
							{translate(`navigation.${group}`)}
						</Typography>
						{items.map(item => (
							<NavigationLink key={item.path} {...item} />
						))}
					</div>
				))}
			</Stack>
			<Box borderTop={1} borderColor='divider' paddingTop={1.5}>
				<Typography variant='body2' color='textSecondary' noWrap paddingInline={2}>
					<bdi>{identity?.fullName}</bdi>
				</Typography>
				<Stack direction='row'>
					<PreferenceButtons />
					<IconButtonWithTooltip
						label='ra.auth.logout'
						size='large'
						onClick={() => void logout(undefined, undefined, false)}>
						<LogoutIcon fontSize='small' sx={{ '&:dir(rtl)': { scale: '-1 1' } }} />
					</IconButtonWithTooltip>
				</Stack>
			</Box>
		</Stack>
	)
}
