import { type LocalizedText, TIER_REQUIRED, VERIFICATION_REQUIRED } from '@sahra/contract'

export interface ErrorDefinition {
	status: number
	code: string
	message: LocalizedText
}

/** An expected failure, sent to the client as `{code, message}` in the user's language. */
export class ApiError extends Error {
	constructor(readonly definition: ErrorDefinition) {
		super(`${definition.code}: ${definition.message.en}`)
	}
}

export const BAD_REQUEST: ErrorDefinition = {
	status: 400,
	code: 'bad_request',
	message: { ar: 'تعذّرت قراءة الطلب.', en: 'The request could not be read.' }
}

export const UNAUTHORIZED: ErrorDefinition = {
	status: 401,
	code: 'unauthorized',
	message: { ar: 'سجّل الدخول للمتابعة.', en: 'Sign in to continue.' }
}

export const PRO_REQUIRED: ErrorDefinition = {
	status: 403,
	code: TIER_REQUIRED,
	message: { ar: 'هذه الميزة لمشتركي سهرة برو.', en: 'This feature comes with Sahra Pro.' }
}

export const EXPERT_REQUIRED: ErrorDefinition = {
	status: 403,
	code: TIER_REQUIRED,
	message: { ar: 'هذه الميزة لمشتركي باقة خبير السينما.', en: 'This feature comes with Cinema Expert.' }
}

export const VERIFIED_EXPERT_REQUIRED: ErrorDefinition = {
	status: 403,
	code: VERIFICATION_REQUIRED,
	message: { ar: 'تُتاح هذه الميزة بعد توثيق حسابك.', en: 'This feature unlocks once you are verified.' }
}

export const EDITOR_REQUIRED: ErrorDefinition = {
	status: 403,
	code: 'editor_required',
	message: { ar: 'هذه الصفحة للمحرّرين فقط.', en: 'Only editors can open this.' }
}

export const NOT_FOUND: ErrorDefinition = {
	status: 404,
	code: 'not_found',
	message: { ar: 'لم نجد ما تبحث عنه.', en: 'We could not find that.' }
}

export const PAYLOAD_TOO_LARGE: ErrorDefinition = {
	status: 413,
	code: 'payload_too_large',
	message: { ar: 'حجم الطلب أكبر من المسموح.', en: 'The request is larger than the limit.' }
}

export const RATE_LIMITED: ErrorDefinition = {
	status: 429,
	code: 'rate_limited',
	message: { ar: 'محاولات كثيرة. انتظر قليلًا ثم أعد المحاولة.', en: 'Too many tries. Wait a while and try again.' }
}

export const INTERNAL_ERROR: ErrorDefinition = {
	status: 500,
	code: 'internal_error',
	message: { ar: 'حدث خطأ عندنا. حاول مرة أخرى.', en: 'Something went wrong on our side. Try again.' }
}

export const UNAVAILABLE: ErrorDefinition = {
	status: 503,
	code: 'unavailable',
	message: { ar: 'الخدمة غير متاحة الآن. حاول بعد قليل.', en: 'Sahra is unavailable right now. Try again shortly.' }
}
