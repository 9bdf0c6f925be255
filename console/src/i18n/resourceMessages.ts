const IRREVERSIBLE = {
	ar: 'يختفي من التطبيق فورًا، وتبقى بياناته في سجل التعديلات.',
	en: 'It leaves the app at once. Its values stay in the audit log.'
}

export const RESOURCE_MESSAGES = {
	reviews: {
		name: { ar: 'المراجعات', en: 'Reviews' },
		create: { ar: 'مراجعة جديدة', en: 'New review' },
		edit: { ar: 'تعديل المراجعة', en: 'Edit review' },
		empty: {
			ar: 'لا مراجعات بعد. شاهد فيديو لناقد وسجّل خلاصته.',
			en: "No reviews yet. Watch a critic's video and enter their verdict."
		},
		deleteWarning: {
			ar: 'تختفي المراجعة من التطبيق ويتغيّر تقييم العمل فورًا.',
			en: "The review leaves the app, and the title's rating changes at once."
		}
	},
	titles: {
		name: { ar: 'الأعمال', en: 'Titles' },
		create: { ar: 'عمل جديد', en: 'New title' },
		edit: { ar: 'تعديل العمل', en: 'Edit title' },
		empty: { ar: 'لا أعمال بعد. أضف عملًا أو استورد ملفًا.', en: 'No titles yet. Add one, or import a file.' },
		deleteWarning: {
			ar: 'يختفي العمل من البحث والترشيحات، ويبقى في مكتبات المشاهدين. يمكنك استعادته.',
			en: "The title leaves search and recommendations, and stays in viewers' libraries. You can restore it."
		}
	},
	critics: {
		name: { ar: 'النقّاد', en: 'Critics' },
		create: { ar: 'ناقد جديد', en: 'New critic' },
		edit: { ar: 'تعديل الناقد', en: 'Edit critic' },
		empty: {
			ar: 'لا نقّاد بعد. أضف أول ناقد لتسجّل مراجعاته.',
			en: 'No critics yet. Add the first one to enter their reviews.'
		},
		deleteWarning: {
			ar: 'تُحذف معه كل مراجعاته ومتابعاته، ولا يمكن التراجع.',
			en: 'All of their reviews and follows are deleted with them. This cannot be undone.'
		}
	},
	duplicates: {
		name: { ar: 'أعمال قد تكون مكرّرة', en: 'Likely duplicates' },
		empty: { ar: 'لم نجد أعمالًا مكرّرة.', en: 'No likely duplicates.' }
	},
	offers: {
		name: { ar: 'عروض المنصّات', en: 'Streaming offers' },
		create: { ar: 'عرض جديد', en: 'New offer' },
		edit: { ar: 'تعديل العرض', en: 'Edit offer' },
		empty: {
			ar: 'لا عروض بعد. لا يدخل العمل الجولات حتى يتوفر على منصّة.',
			en: 'No offers yet. A title enters journeys only once it streams somewhere.'
		},
		deleteWarning: IRREVERSIBLE
	},
	showtimes: {
		name: { ar: 'عروض السينما', en: 'Showtimes' },
		create: { ar: 'عرض سينما جديد', en: 'New showtime' },
		edit: { ar: 'تعديل عرض السينما', en: 'Edit showtime' },
		empty: {
			ar: 'لا عروض سينما بعد. أضف عرضًا أو مصدرًا يوميًا.',
			en: 'No showtimes yet. Add one, or a daily feed source.'
		},
		deleteWarning: IRREVERSIBLE
	},
	'feed-sources': {
		name: { ar: 'المصادر اليومية', en: 'Feed sources' },
		create: { ar: 'مصدر جديد', en: 'New feed source' },
		edit: { ar: 'تعديل المصدر', en: 'Edit feed source' },
		empty: {
			ar: 'لا مصادر بعد. أضف رابطًا نحدّث منه العروض كل يوم.',
			en: 'No sources yet. Add an address to refresh offers or showtimes from every day.'
		},
		deleteWarning: {
			ar: 'تُحذف معه العروض التي لا يذكرها مصدر آخر. لإبقائها، أوقف تحديثه اليومي فقط.',
			en: 'Listings that no other source has are deleted with it. To keep them, turn off its daily refresh instead.'
		}
	},
	'themed-nights': {
		name: { ar: 'السهرات الخاصة', en: 'Themed nights' },
		create: { ar: 'سهرة جديدة', en: 'New themed night' },
		edit: { ar: 'تعديل السهرة', en: 'Edit themed night' },
		empty: {
			ar: 'لا سهرات بعد. اختر أعمالًا وموعدًا لتصل إلى المشتركين.',
			en: 'No nights yet. Pick some titles and a time to send them to subscribers.'
		},
		deleteWarning: { ar: 'تُلغى السهرة وتُسحب إشعاراتها.', en: 'The night is cancelled and its notices are withdrawn.' }
	},
	experts: {
		name: { ar: 'الخبراء', en: 'Experts' },
		empty: {
			ar: 'لا خبراء بعد. تصل طلبات التوثيق من التطبيق إلى هنا.',
			en: 'No Experts yet. Verification requests from the app arrive here.'
		}
	},
	comments: {
		name: { ar: 'التعليقات', en: 'Comments' },
		empty: { ar: 'لا تعليقات بعد. ما يُبلَّغ عنه يظهر هنا أولًا.', en: 'No comments yet. Reported ones appear here first.' }
	},
	editors: { name: { ar: 'المحرّرون', en: 'Editors' } },
	'audit-entries': {
		name: { ar: 'سجل التعديلات', en: 'Audit log' },
		empty: {
			ar: 'لا تعديلات بعد. كل ما يغيّره المحرّرون يُسجَّل هنا.',
			en: 'Nothing yet. Every change by an editor is recorded here.'
		}
	}
}
