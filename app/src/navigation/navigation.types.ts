import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native'
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack'
import type { Mood } from '@sahra/contract'

/** Every tab hosts a stack with these routes, so a screen opens inside the current tab. */
export type StackParamList = {
	Home: undefined
	Feed: undefined
	Search: undefined
	Cinemas: undefined
	Library: undefined
	Tonight: { mood?: Mood } | undefined
	Title: { titleId: string }
	Critics: undefined
	Critic: { criticId: string }
	WhatsNew: undefined
	Taste: undefined
	QuickRate: undefined
	NotInterested: undefined
	LetterboxdImport: undefined
	LetterboxdMatch: { itemId: string; name: string; year: number | null }
	Notices: undefined
	Notice: { noticeId: string }
	NotificationSettings: undefined
	ExpertScore: { titleId: string }
	ExpertSettings: undefined
	BlockedExperts: undefined
	Settings: undefined
	CountrySettings: undefined
	ServiceSettings: undefined
	Subscription: undefined
	DeleteAccount: undefined
}

export type TabParamList = Record<
	'HomeTab' | 'FeedTab' | 'SearchTab' | 'CinemasTab' | 'LibraryTab',
	NavigatorScreenParams<StackParamList> | undefined
>

export type OnboardingParamList = {
	Welcome: undefined
	Country: undefined
	SignIn: undefined
	CriticPicker: undefined
}

export type ScreenProps<Route extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Route>
export type OnboardingScreenProps<Route extends keyof OnboardingParamList> = NativeStackScreenProps<
	OnboardingParamList,
	Route
>

/** Navigating to a tab name switches tabs, because unhandled actions bubble to the tab navigator. */
export const useAppNavigation = (): NativeStackNavigationProp<StackParamList & TabParamList> => useNavigation()
