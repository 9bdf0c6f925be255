import { JOURNEY_ENDED, NOT_ENOUGH_CANDIDATES, TIER_REQUIRED } from '@sahra/contract'
import type { ErrorDefinition } from '../http/api-error.ts'

export const QUOTA_EXHAUSTED: ErrorDefinition = {
	status: 403,
	code: TIER_REQUIRED,
	message: {
		ar: 'انتهت جولاتك لهذا الشهر. مع سهرة برو الجولات بلا حدود.',
		en: 'You have used this month’s journeys. Sahra Pro has no limit.'
	}
}

export const RUN_ENDED: ErrorDefinition = {
	status: 409,
	code: JOURNEY_ENDED,
	message: { ar: 'انتهت هذه الجولة. ابدأ جولة جديدة.', en: 'This journey has ended. Start a new one.' }
}

export const RUN_ID_CONFLICT: ErrorDefinition = {
	status: 409,
	code: 'journey_id_conflict',
	message: { ar: 'تعذّر بدء الجولة. حاول مرة أخرى.', en: 'The journey could not be started. Try again.' }
}

export const PICKS_CONFLICT: ErrorDefinition = {
	status: 409,
	code: 'picks_conflict',
	message: { ar: 'سبق أن اخترت عملًا آخر في هذه المواجهة.', en: 'You already chose another title in this pair.' }
}

export const INVALID_PICK: ErrorDefinition = {
	status: 422,
	code: 'invalid_pick',
	message: { ar: 'اختر أحد العملين المعروضين.', en: 'Choose one of the two titles in the pair.' }
}

export const NOT_SWAPPABLE: ErrorDefinition = {
	status: 422,
	code: 'not_swappable',
	message: {
		ar: 'يمكن تبديل أعمال الجولة قبل مواجهتها الأولى فقط.',
		en: 'A title in this journey can be swapped only before its first pair is played.'
	}
}

export const TOO_FEW_CANDIDATES: ErrorDefinition = {
	status: 422,
	code: NOT_ENOUGH_CANDIDATES,
	message: {
		ar: 'لم نجد أعمالًا تكفي لجولة، ولم نحسبها عليك. جرّب مزاجًا آخر أو خيارات أوسع.',
		en: 'There are too few titles for a journey, so none was used. Try another mood or fewer filters.'
	}
}

export const NO_REPLACEMENT: ErrorDefinition = {
	status: 422,
	code: NOT_ENOUGH_CANDIDATES,
	message: { ar: 'لم يبقَ بديل يناسب هذه الجولة.', en: 'No other title fits this journey.' }
}
