export type AppleSignInService = object
