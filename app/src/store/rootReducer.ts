import { combineReducers } from '@reduxjs/toolkit'
import { baseApi } from './baseApi'
import { cacheReducer } from './cache'
import { followsReducer } from './critics'
import { journeyReducer } from './journey'
import { libraryReducer } from './library'
import { networkReducer } from './network'
import { notificationsReducer } from './notifications'
import { searchReducer } from './search'
import { sessionReducer } from './session'
import { uiReducer } from './ui'

export const rootReducer = combineReducers({
	[baseApi.reducerPath]: baseApi.reducer,
	cache: cacheReducer,
	follows: followsReducer,
	journey: journeyReducer,
	library: libraryReducer,
	network: networkReducer,
	notifications: notificationsReducer,
	search: searchReducer,
	session: sessionReducer,
	ui: uiReducer
})
