import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { FC } from 'react'
import type { OnboardingParamList } from './navigation.types'
import { SignInScreen } from './screens/account'
import { CountryScreen, CriticPickerScreen, WelcomeScreen } from './screens/onboarding'

const Stack = createNativeStackNavigator<OnboardingParamList>()

export const OnboardingNavigator: FC<{ isSignedIn: boolean }> = ({ isSignedIn }) => (
	<Stack.Navigator screenOptions={{ headerShown: false }}>
		{isSignedIn ? (
			<Stack.Screen name='CriticPicker' component={CriticPickerScreen} />
		) : (
			<>
				<Stack.Screen name='Welcome' component={WelcomeScreen} />
				<Stack.Screen name='Country' component={CountryScreen} />
				<Stack.Screen name='SignIn' component={SignInScreen} />
			</>
		)}
	</Stack.Navigator>
)
