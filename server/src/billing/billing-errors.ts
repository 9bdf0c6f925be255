import type { ErrorDefinition } from '../http/api-error.ts'

export const INVALID_PURCHASE: ErrorDefinition = {
	status: 422,
	code: 'invalid_purchase',
	message: { ar: 'لم يؤكّد المتجر عملية الشراء هذه.', en: 'The store did not confirm this purchase.' }
}

export const PURCHASE_OF_ANOTHER_ACCOUNT: ErrorDefinition = {
	status: 409,
	code: 'purchase_of_another_account',
	message: {
		ar: 'هذا الاشتراك مرتبط بحساب آخر في سهرة. ادخل بذلك الحساب لتستخدمه.',
		en: 'This subscription belongs to another Sahra account. Sign in to that account to use it.'
	}
}

export const PURCHASES_UNAVAILABLE: ErrorDefinition = {
	status: 409,
	code: 'purchases_unavailable',
	message: {
		ar: 'الاشتراك غير متاح من هذا المتجر حاليًا.',
		en: 'Purchases from this store are not available right now.'
	}
}

export const STORE_UNREACHABLE: ErrorDefinition = {
	status: 503,
	code: 'store_unreachable',
	message: {
		ar: 'تعذّر الوصول إلى المتجر. ما دفعته محفوظ، فاستعد مشترياتك بعد قليل.',
		en: 'We could not reach the store. Your payment is safe: restore purchases shortly.'
	}
}
