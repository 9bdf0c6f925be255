import type { AppleSignInService } from '@services'

export const createBrowserAppleSignIn = (): AppleSignInService => ({})
