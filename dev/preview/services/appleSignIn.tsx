import { Button } from '@components/atoms'
import { useFormatter } from '@i18n'
import type { AppleButtonProps, AppleSignInService } from '@services'
import type { FC } from 'react'

declare global {
	interface Window {
		requestAppleCredential?: AppleSignInService['requestCredential']
	}
}

const LABEL = { ar: 'المتابعة باستخدام Apple', en: 'Continue with Apple' }

const PreviewAppleButton: FC<AppleButtonProps> = ({ onPress }) => (
	<Button label={useFormatter().selectText(LABEL)} variant='secondary' onPress={onPress} />
)

/** Unsupported, as on Android, unless a browser test defines `window.requestAppleCredential`. */
export const createBrowserAppleSignIn = (): AppleSignInService => ({
	isSupported: window.requestAppleCredential !== undefined,
	Button: PreviewAppleButton,
	requestCredential: () => window.requestAppleCredential?.() ?? Promise.resolve(null)
})
