import CinemaIcon from '@mui/icons-material/ConfirmationNumberOutlined'
import CommentIcon from '@mui/icons-material/FlagOutlined'
import HistoryIcon from '@mui/icons-material/HistoryOutlined'
import StreamingIcon from '@mui/icons-material/LiveTvOutlined'
import TitleIcon from '@mui/icons-material/MovieOutlined'
import NightIcon from '@mui/icons-material/NightsStayOutlined'
import ReviewIcon from '@mui/icons-material/RateReviewOutlined'
import CriticIcon from '@mui/icons-material/RecordVoiceOverOutlined'
import DashboardIcon from '@mui/icons-material/SpaceDashboardOutlined'
import FeedIcon from '@mui/icons-material/SyncOutlined'
import ImportIcon from '@mui/icons-material/UploadFileOutlined'
import ExpertIcon from '@mui/icons-material/VerifiedOutlined'
import type { SvgIcon } from '@mui/material'

export interface NavigationItem {
	path: string
	label: string
	Icon: typeof SvgIcon
}

const createResourceItem = (resource: string, Icon: typeof SvgIcon): NavigationItem => ({
	path: `/${resource}`,
	label: `resources.${resource}.name`,
	Icon
})

export const DASHBOARD_ITEM: NavigationItem = { path: '/', label: 'dashboard.name', Icon: DashboardIcon }

export const NAVIGATION_GROUPS: Record<string, NavigationItem[]> = {
	catalogue: [
		createResourceItem('reviews', ReviewIcon),
		createResourceItem('titles', TitleIcon),
		createResourceItem('critics', CriticIcon)
	],
	listings: [
		createResourceItem('offers', StreamingIcon),
		createResourceItem('showtimes', CinemaIcon),
		createResourceItem('feed-sources', FeedIcon)
	],
	community: [
		createResourceItem('themed-nights', NightIcon),
		createResourceItem('experts', ExpertIcon),
		createResourceItem('comments', CommentIcon)
	],
	tools: [{ path: '/import', label: 'import.name', Icon: ImportIcon }, createResourceItem('audit-entries', HistoryIcon)]
}
