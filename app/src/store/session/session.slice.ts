import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { type Country, countrySchema, type Language, languageSchema, type User, userSchema } from '@sahra/contract'
import { signedIn, signedOut } from '@store'
import { isEqual } from 'es-toolkit/predicate'
import { z } from 'zod'

export const sessionStateSchema = z.object({
	language: languageSchema,
	/** The onboarding choice, then the account's country. */
	country: countrySchema.nullable(),
	user: userSchema.nullable(),
	isCriticPickerPending: z.boolean()
})
type SessionState = z.infer<typeof sessionStateSchema>

const initialState: SessionState = { language: 'ar', country: null, user: null, isCriticPickerPending: false }

const sessionSlice = createSlice({
	name: 'session',
	initialState,
	reducers: {
		sessionRestored: (_state, { payload }: PayloadAction<SessionState>) => payload,
		languageSelected: (state, { payload }: PayloadAction<Language>) => {
			state.language = payload
		},
		countrySelected: (state, { payload }: PayloadAction<Country>) => {
			state.country = payload
		},
		/** Ignores a response that arrives after its user has signed out. */
		userReceived: (state, { payload }: PayloadAction<User>) => {
			if (state.user?.id !== payload.id || isEqual(state.user, payload)) return
			state.user = payload
			state.country = payload.country
		},
		criticPickerCompleted: state => {
			state.isCriticPickerPending = false
		}
	},
	extraReducers: builder =>
		builder
			.addCase(signedIn, (state, { payload }) => {
				state.user = payload.user
				state.country = payload.user.country
				state.isCriticPickerPending = payload.isNewUser
			})
			.addCase(signedOut, (state, { payload }) => {
				state.user = null
				// A sign-in stores `country` on the account, so the next user must choose their own.
				if (payload.reason !== 'sessionExpired') state.country = null
			}),
	selectors: {
		selectLanguage: state => state.language,
		selectCountry: state => state.country,
		selectUser: state => state.user,
		selectTier: state => state.user?.tier ?? 'free',
		selectIsCriticPickerPending: state => state.isCriticPickerPending
	}
})

export const { sessionRestored, languageSelected, countrySelected, userReceived, criticPickerCompleted } =
	sessionSlice.actions
export const { selectLanguage, selectCountry, selectUser, selectTier, selectIsCriticPickerPending } =
	sessionSlice.selectors
export const sessionReducer = sessionSlice.reducer
