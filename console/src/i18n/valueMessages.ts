import {
	AGE_RATING_LABELS,
	COUNTRY_LABELS,
	GENRE_LABELS,
	MOOD_LABELS,
	SERVICE_LABELS,
	TITLE_TYPE_LABELS,
	TONE_LABELS
} from '@sahra/contract'

const UNTRANSLATED = { ar: 'تنقصها ترجمة', en: 'Missing a translation' }
const LISTING_KINDS = {
	offers: { ar: 'عروض المنصّات', en: 'Streaming offers' },
	showtimes: { ar: 'عروض السينما', en: 'Showtimes' }
}

/** The labels of enumerated values. The keys of each vocabulary are the choices that its inputs offer. */
export const VALUE_MESSAGES = {
	type: TITLE_TYPE_LABELS,
	genre: GENRE_LABELS,
	tone: TONE_LABELS,
	mood: MOOD_LABELS,
	ageRating: AGE_RATING_LABELS,
	country: COUNTRY_LABELS,
	service: Object.fromEntries(SERVICE_LABELS),
	reviewStatus: { published: { ar: 'منشورة', en: 'Published' }, draft: { ar: 'مسودة', en: 'Draft' } },
	showtimeStatus: { now: { ar: 'يُعرض الآن', en: 'Now showing' }, soon: { ar: 'قريبًا', en: 'Coming soon' } },
	titleView: { untranslated: UNTRANSLATED, removed: { ar: 'مُزالة أو مدموجة', en: 'Removed or merged' } },
	criticView: { untranslated: UNTRANSLATED, experts: { ar: 'ملفات الخبراء', en: 'Expert profiles' } },
	reviewView: { untranslated: UNTRANSLATED },
	importKind: {
		titles: { ar: 'الأعمال', en: 'Titles' },
		critics: { ar: 'النقّاد', en: 'Critics' },
		reviews: { ar: 'المراجعات', en: 'Reviews' },
		...LISTING_KINDS
	},
	feedKind: LISTING_KINDS,
	feedStatus: {
		succeeded: { ar: 'نجح', en: 'Succeeded' },
		failed: { ar: 'فشل', en: 'Failed' },
		neverRun: { ar: 'لم يعمل بعد', en: 'Not run yet' }
	},
	nightStatus: { scheduled: { ar: 'لم تُرسل بعد', en: 'Not sent yet' }, sent: { ar: 'أُرسلت', en: 'Sent' } },
	expertStatus: {
		pending: { ar: 'بانتظار القرار', en: 'Waiting' },
		verified: { ar: 'موثّق', en: 'Verified' },
		declined: { ar: 'غير موثّق', en: 'Not verified' },
		none: { ar: 'لم يطلب التوثيق', en: 'Has not asked' }
	},
	commentStatus: {
		reported: { ar: 'عليه بلاغ', en: 'Reported' },
		hidden: { ar: 'مخفي', en: 'Hidden' },
		visible: { ar: 'ظاهر', en: 'Visible' }
	},
	reportReason: {
		offensive: { ar: 'مسيء', en: 'Offensive' },
		spoiler: { ar: 'حرق للأحداث', en: 'Spoiler' },
		spam: { ar: 'إعلان أو إزعاج', en: 'Spam' },
		other: { ar: 'سبب آخر', en: 'Other' }
	},
	auditAction: {
		create: { ar: 'إضافة', en: 'Added' },
		update: { ar: 'تعديل', en: 'Changed' },
		delete: { ar: 'حذف', en: 'Deleted' },
		restore: { ar: 'استعادة', en: 'Restored' },
		merge: { ar: 'دمج', en: 'Merged' },
		distinguish: { ar: 'نفي التكرار', en: 'Marked distinct' },
		import: { ar: 'استيراد', en: 'Imported' },
		run: { ar: 'تشغيل', en: 'Ran' },
		grant: { ar: 'منح', en: 'Granted' },
		revoke: { ar: 'سحب أو رفض', en: 'Revoked or declined' },
		hide: { ar: 'إخفاء', en: 'Hid' },
		show: { ar: 'إظهار', en: 'Kept visible' }
	}
}

export type Vocabulary = keyof typeof VALUE_MESSAGES

/** Returns react-admin choices whose names are translation keys. */
export const listChoices = (vocabulary: Vocabulary): { id: string; name: string }[] =>
	Object.keys(VALUE_MESSAGES[vocabulary]).map(id => ({ id, name: `values.${vocabulary}.${id}` }))
