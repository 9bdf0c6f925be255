export type SubscriptionService = object
