import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import { NativeModules } from 'react-native'
import { createKeychainTokenVault } from '../../../app/src/services/native/tokenVault'

const TOKENS = { sessionToken: 'session-token', refreshToken: 'refresh-token' }
const keychain = NativeModules.RNKeychainManager
const storage = createAsyncStorage('test')
const crashReporter = { captureError: jest.fn() }

/** Each vault stands for one launch of the app. */
const createVault = () => createKeychainTokenVault(storage, crashReporter)

beforeEach(async () => {
	jest.clearAllMocks()
	await createVault().writeTokens(TOKENS)
})

test('the tokens survive a relaunch', async () => {
	expect(await createVault().readTokens()).toEqual(TOKENS)
})

test('no token is written to unencrypted storage', async () => {
	const storedValues = Object.values(await storage.getMany(await storage.getAllKeys()))

	expect(storedValues).toEqual(['true'])
})

test('the keychain item is readable while the phone is locked and stays on this device', () => {
	const [options] = keychain.setGenericPasswordForOptions.mock.lastCall

	expect(options).toMatchObject({
		accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
		storage: 'KeystoreAESGCM_NoAuth'
	})
})

test('concurrent reads query the keychain once', async () => {
	const vault = createVault()

	await Promise.all([vault.readTokens(), vault.readTokens(), vault.readTokens()])

	expect(keychain.getGenericPasswordForOptions).toHaveBeenCalledTimes(1)
})

test('cleared tokens stay cleared after a relaunch', async () => {
	await createVault().clearTokens()

	expect(await createVault().readTokens()).toBeNull()
})

test('a read in progress does not restore cleared tokens', async () => {
	const vault = createVault()

	await Promise.all([vault.readTokens(), vault.clearTokens()])

	expect(await vault.readTokens()).toBeNull()
})

test("a reinstall deletes the former install's tokens", async () => {
	await storage.clear()

	expect(await createVault().readTokens()).toBeNull()
	expect(keychain.resetGenericPasswordForOptions).toHaveBeenCalledTimes(1)
})

test('a failed read is reported and repeated on the next request', async () => {
	const error = new Error('Could not decrypt data')
	keychain.getGenericPasswordForOptions.mockRejectedValueOnce(error)
	const vault = createVault()

	expect(await vault.readTokens()).toBeNull()
	expect(crashReporter.captureError).toHaveBeenCalledWith(error)
	expect(await vault.readTokens()).toEqual(TOKENS)
})

test('rotated tokens stay in use when the keychain write fails', async () => {
	const rotatedTokens = { sessionToken: 'next-session-token', refreshToken: 'next-refresh-token' }
	keychain.setGenericPasswordForOptions.mockRejectedValueOnce(new Error('Keystore unavailable'))
	const vault = createVault()

	await expect(vault.writeTokens(rotatedTokens)).rejects.toThrow('Keystore unavailable')

	expect(await vault.readTokens()).toEqual(rotatedTokens)
})
