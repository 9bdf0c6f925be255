import { HouseIcon, type IconSource, LibraryBigIcon, MessageSquareQuoteIcon, SearchIcon, TicketIcon } from '@icons'
import type { FC } from 'react'
import type { ScreenProps, StackParamList, TabParamList } from './navigation.types'
import { DeleteAccountScreen, SubscriptionScreen } from './screens/account'
import { CriticScreen, CriticsScreen, FeedScreen } from './screens/critics'
import { BlockedExpertsScreen, ExpertScoreScreen, ExpertSettingsScreen } from './screens/experts'
import { HomeScreen } from './screens/HomeScreen'
import { LetterboxdImportScreen, LetterboxdMatchScreen } from './screens/letterboxd'
import { LibraryScreen, NotInterestedScreen, QuickRateScreen, TasteScreen } from './screens/library'
import { CinemasScreen, WhatsNewScreen } from './screens/listings'
import { NoticeScreen, NoticesScreen, NotificationSettingsScreen } from './screens/notifications'
import { SearchScreen } from './screens/search'
import { CountrySettingsScreen, ServiceSettingsScreen, SettingsScreen } from './screens/settings'
import { TitleScreen } from './screens/TitleScreen'
import { TonightScreen } from './screens/TonightScreen'

interface RouteDefinition<Route extends keyof StackParamList> {
	component: FC<ScreenProps<Route>>
	/** The route's address after `sahra://`. */
	path?: string
	hidesTabBar?: boolean
}

export const ROUTES: { [Route in keyof StackParamList]: RouteDefinition<Route> } = {
	Home: { component: HomeScreen, path: '' },
	Feed: { component: FeedScreen, path: 'feed' },
	Search: { component: SearchScreen, path: 'search' },
	Cinemas: { component: CinemasScreen, path: 'cinemas' },
	Library: { component: LibraryScreen, path: 'library' },
	Tonight: { component: TonightScreen, path: 'tonight', hidesTabBar: true },
	Title: { component: TitleScreen, path: 'title/:titleId' },
	Critics: { component: CriticsScreen, path: 'critics' },
	Critic: { component: CriticScreen, path: 'critic/:criticId' },
	WhatsNew: { component: WhatsNewScreen, path: 'whats-new' },
	Taste: { component: TasteScreen, path: 'taste' },
	QuickRate: { component: QuickRateScreen, path: 'quick-rate', hidesTabBar: true },
	NotInterested: { component: NotInterestedScreen, path: 'settings/not-interested' },
	LetterboxdImport: { component: LetterboxdImportScreen, path: 'settings/letterboxd' },
	LetterboxdMatch: { component: LetterboxdMatchScreen, hidesTabBar: true },
	Notices: { component: NoticesScreen, path: 'notices' },
	Notice: { component: NoticeScreen, path: 'notices/:noticeId' },
	NotificationSettings: { component: NotificationSettingsScreen, path: 'settings/notifications' },
	ExpertScore: { component: ExpertScoreScreen, path: 'title/:titleId/score', hidesTabBar: true },
	ExpertSettings: { component: ExpertSettingsScreen, path: 'settings/expert', hidesTabBar: true },
	BlockedExperts: { component: BlockedExpertsScreen, path: 'settings/blocked' },
	Settings: { component: SettingsScreen, path: 'settings' },
	CountrySettings: { component: CountrySettingsScreen, path: 'settings/country' },
	ServiceSettings: { component: ServiceSettingsScreen, path: 'settings/services', hidesTabBar: true },
	Subscription: { component: SubscriptionScreen, path: 'settings/subscription', hidesTabBar: true },
	DeleteAccount: { component: DeleteAccountScreen, path: 'settings/delete-account', hidesTabBar: true }
}

export const ROUTE_NAMES = Object.keys(ROUTES) as (keyof StackParamList)[]

export interface TabDefinition {
	name: keyof TabParamList
	rootRoute: keyof StackParamList
	labelKey: 'home' | 'feed' | 'search' | 'cinemas' | 'library'
	icon: IconSource
}

export const TABS: TabDefinition[] = [
	{ name: 'HomeTab', rootRoute: 'Home', labelKey: 'home', icon: HouseIcon },
	{ name: 'FeedTab', rootRoute: 'Feed', labelKey: 'feed', icon: MessageSquareQuoteIcon },
	{ name: 'SearchTab', rootRoute: 'Search', labelKey: 'search', icon: SearchIcon },
	{ name: 'CinemasTab', rootRoute: 'Cinemas', labelKey: 'cinemas', icon: TicketIcon },
	{ name: 'LibraryTab', rootRoute: 'Library', labelKey: 'library', icon: LibraryBigIcon }
]
