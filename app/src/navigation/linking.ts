import type { InitialState, LinkingOptions } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { Linking } from 'react-native'
import type { TabParamList } from './navigation.types'
import { ROUTE_NAMES, ROUTES, TABS, type TabDefinition } from './routes'

const SHARED_ROUTE_NAMES = ROUTE_NAMES.filter(
	name => ROUTES[name].path !== undefined && !TABS.some(tab => tab.rootRoute === name)
)

/** A link to a route that all tabs share opens on top of Home. */
const getTabPaths = ({ name, rootRoute }: TabDefinition): Record<string, string | undefined> => {
	const routeNames = name === 'HomeTab' ? [rootRoute, ...SHARED_ROUTE_NAMES] : [rootRoute]
	return Object.fromEntries(routeNames.map(routeName => [routeName, ROUTES[routeName].path]))
}

const LINKING: LinkingOptions<TabParamList> = {
	prefixes: ['sahra://'],
	config: {
		screens: Object.fromEntries(
			TABS.map(tab => [tab.name, { initialRouteName: tab.rootRoute, screens: getTabPaths(tab) }])
		)
	}
}

interface LinkingProps {
	linking: LinkingOptions<TabParamList>
	/** Overrides the link that launched the app. */
	initialState?: InitialState
}

/**
 * Returns the props that decide where the main navigator opens. A link received during onboarding opens after it,
 * and a link that one session has opened is not opened again by the next.
 */
export const useLinkingProps = (isOnboarding: boolean): LinkingProps => {
	const [props, setProps] = useState<LinkingProps>({ linking: LINKING })

	useEffect(() => {
		if (!isOnboarding) return () => setProps({ linking: LINKING, initialState: { routes: [{ name: 'HomeTab' }] } })
		const subscription = Linking.addEventListener('url', ({ url }) =>
			setProps({ linking: { ...LINKING, getInitialURL: () => url } })
		)
		return () => subscription.remove()
	}, [isOnboarding])

	return props
}
