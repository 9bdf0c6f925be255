export type PushService = object
