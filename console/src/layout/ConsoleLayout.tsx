import MenuIcon from '@mui/icons-material/Menu'
import { Box, Drawer, Stack, useMediaQuery } from '@mui/material'
import { type FC, type PropsWithChildren, useState } from 'react'
import { IconButtonWithTooltip, SkipNavigationButton } from 'react-admin'
import { ScrollRestoration, useLocation, useNavigate } from 'react-router-dom'
import { useShortcut } from '../components/useShortcut'
import { Brand } from './Brand'
import { NEW_REVIEW_PATH, Sidebar } from './Sidebar'

const SIDEBAR_WIDTH = 248

/** `code` names the physical key, so the shortcut also works in an Arabic keyboard layout. */
const isNewReviewShortcut = (event: KeyboardEvent): boolean => event.altKey && !event.ctrlKey && event.code === 'KeyN'

export const ConsoleLayout: FC<PropsWithChildren> = ({ children }) => {
	const navigate = useNavigate()
	const location = useLocation()
	const isWide = useMediaQuery(theme => theme.breakpoints.up('md'))
	// The menu is open for one history entry, so any navigation closes it.
	const [menuLocationKey, setMenuLocationKey] = useState<string | null>(null)
	useShortcut(isNewReviewShortcut, () => void navigate(NEW_REVIEW_PATH))

	return (
		<Stack direction={isWide ? 'row' : 'column'} minHeight='100vh'>
			<SkipNavigationButton />
			<ScrollRestoration />
			{!isWide && (
				<Stack component='header' direction='row' gap={1} padding={1} bgcolor='background.paper'>
					<IconButtonWithTooltip
						label='ra.action.open_menu'
						size='large'
						onClick={() => setMenuLocationKey(location.key)}>
						<MenuIcon />
					</IconButtonWithTooltip>
					<Brand />
				</Stack>
			)}
			<Drawer
				variant={isWide ? 'permanent' : 'temporary'}
				open={menuLocationKey === location.key}
				onClose={() => setMenuLocationKey(null)}
				sx={{ width: SIDEBAR_WIDTH }}
				slotProps={{ paper: { sx: { width: SIDEBAR_WIDTH, border: 0 } } }}>
				<Sidebar />
			</Drawer>
			<Box component='main' id='main-content' flexGrow={1} minWidth={0} padding={{ xs: 2, md: 4 }}>
				{children}
			</Box>
		</Stack>
	)
}
