import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { FC } from 'react'
import { BottomTabs } from './BottomTabs'
import type { StackParamList, TabParamList } from './navigation.types'
import { ROUTE_NAMES, ROUTES, TABS } from './routes'

const Tab = createBottomTabNavigator<TabParamList>()
const Stack = createNativeStackNavigator<StackParamList>()

const TabStack: FC<{ rootRoute: keyof StackParamList }> = ({ rootRoute }) => (
	<Stack.Navigator initialRouteName={rootRoute} screenOptions={{ headerShown: false }}>
		{ROUTE_NAMES.map(name => (
			<Stack.Screen key={name} name={name} component={ROUTES[name].component as FC} />
		))}
	</Stack.Navigator>
)

export const MainNavigator: FC = () => (
	<Tab.Navigator tabBar={props => <BottomTabs {...props} />} screenOptions={{ headerShown: false }}>
		{TABS.map(({ name, rootRoute }) => (
			<Tab.Screen key={name} name={name}>
				{() => <TabStack rootRoute={rootRoute} />}
			</Tab.Screen>
		))}
	</Tab.Navigator>
)
