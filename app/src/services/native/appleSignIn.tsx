import { appleAuth, AppleButton } from '@invertase/react-native-apple-authentication'
import type { FC } from 'react'
import { useUnistyles } from 'react-native-unistyles'
import type { AppleButtonProps, AppleSignInService } from '../appleSignIn'

const BUTTON_STYLE = { width: '100%', height: 52 } as const

const NativeAppleButton: FC<AppleButtonProps> = ({ onPress }) => {
	const { theme } = useUnistyles()
	return (
		<AppleButton
			buttonType={AppleButton.Type.CONTINUE}
			buttonStyle={theme.isDark ? AppleButton.Style.WHITE : AppleButton.Style.BLACK}
			cornerRadius={theme.radius.control}
			onPress={onPress}
			style={BUTTON_STYLE}
		/>
	)
}

export const nativeAppleSignIn: AppleSignInService = {
	isSupported: appleAuth.isSupported,
	Button: NativeAppleButton,
	requestCredential: async () => {
		try {
			// The library generates the nonce, sends its SHA-256 hash to Apple, and returns the original.
			const { identityToken, authorizationCode, nonce } = await appleAuth.performRequest({
				requestedOperation: appleAuth.Operation.LOGIN,
				requestedScopes: [appleAuth.Scope.EMAIL]
			})
			if (!identityToken || !authorizationCode) throw new Error('Apple returned no identityToken or authorizationCode')
			return { identityToken, authorizationCode, nonce }
		} catch (error) {
			if ((error as { code?: unknown }).code === appleAuth.Error.CANCELED) return null
			throw error
		}
	}
}
