import type { UnknownAction } from '@reduxjs/toolkit'
import { z } from 'zod'
import type { FeatureContext, RootState } from './types'

/** The format version of stored values. Changing a stored schema requires a new version and a migration. */
export const STORAGE_VERSION = 1

export const serializeStoredValue = (value: unknown): string => JSON.stringify({ version: STORAGE_VERSION, value })

/** Throws when `text` is not a stored value that matches `schema`. */
export const parseStoredValue = <Value>(schema: z.ZodType<Value>, text: string): Value =>
	z.object({ version: z.literal(STORAGE_VERSION), value: schema }).parse(JSON.parse(text)).value

interface PersistedState<Value> {
	key: string
	schema: z.ZodType<Value>
	select: (state: RootState) => Value
	createRestoreAction: (value: Value) => UnknownAction
}

/** Restores a part of the state from storage, then writes it back whenever it changes. */
export const persistState = async <Value>(
	{ dispatch, getState, startListening, services }: FeatureContext,
	{ key, schema, select, createRestoreAction }: PersistedState<Value>
): Promise<void> => {
	try {
		const text = await services.storage.getItem(key)
		if (text !== null) dispatch(createRestoreAction(parseStoredValue(schema, text)))
	} catch (error) {
		services.crashReporter.captureError(error)
	}
	startListening({
		predicate: (_action, state, previousState) => select(state) !== select(previousState),
		effect: () => services.storage.setItem(key, serializeStoredValue(select(getState())))
	})
}
