import type { z } from 'zod'

const BOUNDED_QUANTITIES: Partial<Record<string, string>> = { string: 'لعدد الأحرف', array: 'لعدد العناصر' }

/** A zod error map. zod's own Arabic locale leaves type names and operators in English. */
export const formatArabicIssue: z.core.$ZodErrorMap = issue => {
	switch (issue.code) {
		case 'too_big':
			return `الحد الأقصى ${BOUNDED_QUANTITIES[issue.origin] ?? 'للقيمة'} هو ${issue.maximum}`
		case 'too_small':
			return `الحد الأدنى ${BOUNDED_QUANTITIES[issue.origin] ?? 'للقيمة'} هو ${issue.minimum}`
		case 'not_multiple_of':
			return `يجب أن تكون القيمة من مضاعفات ${issue.divisor}`
		case 'invalid_value':
			return `القيم المقبولة: ${issue.values.join('، ')}`
		default:
			return issue.input === undefined ? 'هذا الحقل مطلوب' : 'القيمة غير صالحة'
	}
}
