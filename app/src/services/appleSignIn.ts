import type { AppleCredential } from '@sahra/contract'
import type { FC } from 'react'

export interface AppleButtonProps {
	onPress: () => void
}

export interface AppleSignInService {
	isSupported: boolean
	/** Apple's guidelines require its own button. */
	Button: FC<AppleButtonProps>
	/** Opens Apple's sheet. Resolves with null when the user cancels. */
	requestCredential: () => Promise<AppleCredential | null>
}
