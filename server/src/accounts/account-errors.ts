import type { ErrorDefinition } from '../http/api-error.ts'

export const SIGN_IN_METHOD_UNAVAILABLE: ErrorDefinition = {
	status: 409,
	code: 'sign_in_method_unavailable',
	message: {
		ar: 'طريقة الدخول هذه غير متاحة. ادخل ببريدك الإلكتروني.',
		en: 'This sign-in method is not available. Use your e-mail address.'
	}
}

export const INVALID_APPLE_CREDENTIAL: ErrorDefinition = {
	status: 401,
	code: 'invalid_apple_credential',
	message: { ar: 'تعذّر التحقّق من حساب Apple. حاول مرة أخرى.', en: 'We could not verify your Apple Account. Try again.' }
}

export const APPLE_UNREACHABLE: ErrorDefinition = {
	status: 503,
	code: 'apple_unreachable',
	message: { ar: 'تعذّر الوصول إلى Apple. حاول بعد قليل.', en: 'We could not reach Apple. Try again shortly.' }
}
