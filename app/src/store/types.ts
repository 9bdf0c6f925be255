import type { ThunkAction, ThunkDispatch, TypedStartListening, UnknownAction } from '@reduxjs/toolkit'
import type { Services } from '@services'
import type { rootReducer } from './rootReducer'

export type RootState = ReturnType<typeof rootReducer>
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>

/** What a feature's initializer receives at launch, to restore its state and register its listeners. */
export interface FeatureContext {
	dispatch: AppDispatch
	getState: () => RootState
	startListening: TypedStartListening<RootState, AppDispatch, Services>
	services: Services
}
