import type { LinkingOptions } from '@react-navigation/native'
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

export const LINKING: LinkingOptions<TabParamList> = {
	prefixes: ['sahra://'],
	config: {
		screens: Object.fromEntries(
			TABS.map(tab => [tab.name, { initialRouteName: tab.rootRoute, screens: getTabPaths(tab) }])
		)
	}
}
