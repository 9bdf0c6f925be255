import { createAction } from '@reduxjs/toolkit'
import type { User } from '@sahra/contract'

/** Every feature has restored its persisted state. */
export const appStarted = createAction('app/started')
export const appForegrounded = createAction('app/foregrounded')
export const connectionRestored = createAction('app/connectionRestored')

export const signedIn = createAction<{ user: User; isNewUser: boolean }>('session/signedIn')

export type SignOutReason = 'requested' | 'sessionExpired' | 'accountDeleted'
export const signedOut = createAction<{ userId: string; reason: SignOutReason }>('session/signedOut')
