/** Settings of the app stores, Sign in with Apple and the SMS gateway. */
export const vendorSettingsShape = {}
