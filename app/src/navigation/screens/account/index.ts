export * from './DeleteAccountScreen'
export * from './SignInScreen'
export * from './SubscriptionScreen'
