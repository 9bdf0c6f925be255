import { appleAuth } from '@invertase/react-native-apple-authentication'
import { NativeModules, Platform } from 'react-native'
import { nativeAppleSignIn } from '../../../app/src/services/native/appleSignIn'
import { describePlatform } from '../support/platform-tests'

test('Apple sign-in is offered only on iOS', () => {
	expect(Boolean(nativeAppleSignIn.isSupported)).toBe(Platform.OS === 'ios')
})

describePlatform('ios', () => {
	const { performRequest } = NativeModules.RNAppleAuthModule

	test('returns only the fields that the API verifies', async () => {
		const credential = { identityToken: 'identity-token', authorizationCode: 'code', nonce: 'nonce' }
		performRequest.mockResolvedValue({ ...credential, email: 'viewer@example.com' })

		expect(await nativeAppleSignIn.requestCredential()).toEqual(credential)
	})

	test('resolves with null when the user cancels', async () => {
		performRequest.mockRejectedValue({ code: appleAuth.Error.CANCELED })

		expect(await nativeAppleSignIn.requestCredential()).toBeNull()
	})

	test('rejects a response without an identity token', async () => {
		performRequest.mockResolvedValue({ identityToken: null, authorizationCode: 'code' })

		await expect(nativeAppleSignIn.requestCredential()).rejects.toThrow('identityToken')
	})
})
