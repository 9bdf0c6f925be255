export const PAGE_MESSAGES = {
	common: {
		brand: { ar: 'سهرة', en: 'Sahra' },
		product: { ar: 'غرفة التحرير', en: "Editors' console" },
		otherLanguage: { ar: 'English', en: 'العربية' },
		all: { ar: 'الكل', en: 'All' },
		notSet: { ar: 'غير محدّد', en: 'Not set' },
		retry: { ar: 'حاول مرة أخرى', en: 'Try again' },
		seeAll: { ar: 'اعرض الكل', en: 'See all' },
		noMatches: { ar: 'لا نتائج مطابقة', en: 'Nothing matches' },
		fileTooLarge: { ar: 'الملف أكبر من الحجم المسموح.', en: 'The file is larger than the limit.' },
		field: { ar: 'الحقل', en: 'Field' },
		before: { ar: 'قبل', en: 'Before' },
		after: { ar: 'بعد', en: 'After' }
	},
	navigation: {
		catalogue: { ar: 'المحتوى', en: 'Catalogue' },
		listings: { ar: 'أين يُعرض', en: 'Where to watch' },
		community: { ar: 'الجمهور', en: 'Community' },
		tools: { ar: 'أدوات', en: 'Tools' }
	},
	form: {
		history: { ar: 'سجل التعديلات', en: 'History' },
		unsaved: { ar: 'هل تغادر دون حفظ؟', en: 'Leave without saving?' },
		unsavedWarning: { ar: 'ستفقد ما كتبته في هذا النموذج.', en: 'What you typed in this form will be lost.' },
		discard: { ar: 'غادر', en: 'Leave' },
		confirmRemoval: { ar: 'هل تريد الحذف؟', en: 'Delete this?' },
		conflict: {
			ar: 'تغيّر هذا السجل بعد أن فتحته، فلم نحفظ تعديلاتك بعد',
			en: 'This record changed after you opened it, so your edits are not saved yet'
		},
		conflictHelp: {
			ar: 'هذا ما تغيّر. اجمعه مع تعديلاتك، ثم راجع النموذج واحفظ. ما عدّلتماه معًا تبقى فيه قيمتك.',
			en: 'Here is what changed. Combine it with your edits, check the form, and save. Where you both changed a field, yours stays.'
		},
		combine: { ar: 'اجمعه مع تعديلاتي', en: 'Combine with my edits' },
		invalid: { ar: 'القيمة غير صالحة', en: 'This value is not valid' },
		maxCount: { ar: 'أقصى عدد %{max}', en: 'At most %{max}' },
		uploadImage: { ar: 'ارفع صورة', en: 'Upload an image' },
		imageLimits: { ar: 'بصيغة JPEG أو PNG أو WebP، حتى 15 ميغابايت', en: 'JPEG, PNG or WebP, up to 15 MB' }
	},
	signIn: {
		intro: { ar: 'اكتب بريدك لنرسل إليك رمز الدخول.', en: 'Enter your e-mail and we will send you a code.' },
		codeSent: { ar: 'أرسلنا رمزًا من 6 أرقام إلى', en: 'We sent a 6-digit code to' },
		sendCode: { ar: 'أرسل الرمز', en: 'Send the code' },
		restart: { ar: 'غيّر البريد أو اطلب رمزًا جديدًا', en: 'Change the address or get a new code' },
		notEditor: {
			ar: 'هذا الحساب ليس حساب محرّر. اطلب الصلاحية من مدير سهرة.',
			en: "This account is not an editor's. Ask whoever runs Sahra for access."
		}
	},
	review: {
		video: { ar: 'الفيديو', en: 'The video' },
		verdict: { ar: 'رأي الناقد', en: 'The verdict' },
		saveAndAdd: { ar: 'احفظ وأضف أخرى من هذا الفيديو', en: 'Save and add another from this video' },
		exists: { ar: 'لهذا الناقد مراجعة سابقة لهذا العمل.', en: 'This critic has already reviewed this title.' },
		openExisting: { ar: 'افتحها', en: 'Open it' }
	},
	title: {
		names: { ar: 'الاسم والقصة', en: 'Name and story' },
		details: { ar: 'التفاصيل', en: 'Details' },
		people: { ar: 'صنّاع العمل', en: 'People' },
		poster: { ar: 'الملصق', en: 'Poster' },
		add: { directors: { ar: 'أضف مخرجًا', en: 'Add a director' }, cast: { ar: 'أضف ممثلًا', en: 'Add an actor' } },
		removed: {
			ar: 'هذا العمل مُزال: لا يظهر إلا في مكتبات من حفظوه.',
			en: 'This title is removed. It appears only in the libraries that hold it.'
		},
		merged: {
			ar: 'دُمج هذا العمل في عمل آخر، ولم يعد قابلًا للتعديل.',
			en: 'This title was merged into another and can no longer be edited.'
		},
		openSurvivor: { ar: 'افتح العمل الباقي', en: 'Open the kept title' },
		restore: { ar: 'استعده', en: 'Restore' }
	},
	merge: {
		name: { ar: 'دمج عملين', en: 'Merge titles' },
		description: {
			ar: 'تنتقل المراجعات والعروض ومكتبات المشاهدين إلى العمل الذي يبقى، ويأخذ من النسخة المكرّرة أسماءها وما ينقصه من بيانات.',
			en: "Reviews, offers, showtimes and viewers' libraries move to the kept title. It also takes the duplicate's names and any details it lacks."
		},
		swap: { ar: 'بدّل بينهما', en: 'Swap them' },
		submit: { ar: 'ادمج', en: 'Merge' },
		warning: { ar: 'لا يمكن التراجع عن الدمج.', en: 'A merge cannot be undone.' },
		done: { ar: 'تم الدمج', en: 'Merged' },
		compare: { ar: 'قارن وادمج', en: 'Compare' },
		distinguish: { ar: 'عملان مختلفان', en: 'Not duplicates' }
	},
	offer: { otherService: { ar: 'منصّة أخرى', en: 'Another service' } },
	night: {
		delivery: { ar: 'تصل إلى مشتركي برو والخبراء', en: 'Sent to Pro and Expert subscribers' },
		sent: {
			ar: 'أُرسلت هذه السهرة فلا يمكن تعديلها، لكن يمكنك سحبها بحذفها.',
			en: 'This night has been sent and cannot be changed. Delete it to withdraw it.'
		}
	},
	feed: {
		run: { ar: 'شغّله الآن', en: 'Run now' },
		acceptShrink: { ar: 'طبّقه رغم ذلك', en: 'Apply anyway' },
		finished: { ar: 'انتهى التشغيل', en: 'The run finished' },
		lastSuccess: { ar: 'آخر نجاح: %{time}', en: 'Last success: %{time}' }
	},
	moderation: {
		verify: { ar: 'وثّق', en: 'Verify' },
		decline: { ar: 'ارفض', en: 'Decline' },
		revoke: { ar: 'اسحب التوثيق', en: 'Revoke' },
		lapsed: { ar: 'انتهى اشتراكه', en: 'Subscription ended' },
		hide: { ar: 'أخفِه', en: 'Hide' },
		keep: { ar: 'أبقِه', en: 'Keep' },
		show: { ar: 'أظهره', en: 'Show again' },
		reportedText: { ar: 'النص وقت البلاغ:', en: 'Text when reported:' }
	},
	audit: { noEditor: { ar: 'أمر على الخادم أو حساب محذوف', en: 'Server command or deleted account' } },
	import: {
		name: { ar: 'استيراد ملف', en: 'Import a file' },
		description: {
			ar: 'نعرض عليك ما سيتغيّر أولًا، ولا نحفظ شيئًا قبل موافقتك.',
			en: 'You see what would change first. Nothing is saved until you apply it.'
		},
		choose: { ar: 'اختر ملفًا', en: 'Choose a file' },
		limits: {
			ar: 'أو أفلته هنا. بصيغة CSV أو XLSX، حتى 32 ميغابايت.',
			en: 'Or drop it here. CSV or XLSX, up to 32 MB.'
		},
		columns: { ar: 'أهم الأعمدة:', en: 'Main columns:' },
		preview: { ar: 'معاينة: لم نحفظ شيئًا بعد', en: 'Dry run: nothing is saved yet' },
		apply: { ar: 'طبّق التغييرات', en: 'Apply the changes' },
		applied: { ar: 'تم الاستيراد', en: 'Imported' },
		nothingToApply: { ar: 'لا جديد في هذا الملف', en: 'This file changes nothing' },
		column: { ar: 'العمود', en: 'Column' },
		line: { ar: 'السطر', en: 'Line' },
		details: { ar: 'التفاصيل', en: 'Details' },
		badRows: { ar: 'صفوف فيها أخطاء، نتخطّاها', en: 'Bad rows, which are skipped' },
		warnings: { ar: 'تنبيهات', en: 'Warnings' },
		ignoredColumns: { ar: 'أعمدة لا نعرفها، فتجاهلناها:', en: 'Unknown columns, which are ignored:' },
		truncated: { ar: 'نعرض أول %{shown} من %{total}', en: 'Showing the first %{shown} of %{total}' }
	},
	dashboard: {
		name: { ar: 'مهام تنتظرك', en: 'What needs work' },
		welcome: { ar: 'سهرة فارغة حتى الآن', en: 'Sahra is empty so far' },
		firstSteps: {
			ar: 'استورد الأعمال ثم عروض المنصّات، وأضف ناقدًا وأول مراجعة.',
			en: 'Import titles, then streaming offers. Then add a critic and a first review.'
		},
		pendingExperts: { ar: 'طلبات توثيق', en: 'Verification requests' },
		reportedComments: { ar: 'تعليقات عليها بلاغ', en: 'Reported comments' },
		draftReviews: { ar: 'مسودات مراجعات', en: 'Draft reviews' },
		untranslatedTitles: { ar: 'أعمال بلا ترجمة', en: 'Titles to translate' },
		untranslatedReviews: { ar: 'مراجعات بلا ترجمة', en: 'Reviews to translate' },
		untranslatedCritics: { ar: 'نقّاد بلا ترجمة', en: 'Critics to translate' },
		coverage: { ar: 'أعمال الجولات حسب المزاج والبلد', en: 'Journey candidates by mood and country' },
		coverageHelp: {
			ar: 'تحتاج الجولة إلى 8 أعمال. أضف عروض منصّات للخانات المحدّدة.',
			en: 'A journey needs 8 titles. Add streaming offers for the marked cells.'
		},
		coverageComplete: { ar: 'كل مزاج يكفي لجولة في كل بلد.', en: 'Every mood fills a journey in every country.' },
		mood: { ar: 'المزاج', en: 'Mood' },
		tooFew: { ar: 'لا تكفي', en: 'Too few' },
		staleFeeds: { ar: 'مصادر متأخرة', en: 'Stale feeds' },
		noStaleFeeds: { ar: 'لا مصادر متأخرة.', en: 'No feed is stale.' },
		unmatched: { ar: 'الأكثر طلبًا من Letterboxd', en: 'Most wanted from Letterboxd' },
		noUnmatched: { ar: 'كل ما استورده المشاهدون موجود عندنا.', en: 'Everything viewers imported is in the catalogue.' },
		viewerCount: {
			ar: 'لا أحد |||| مشاهد واحد |||| مشاهدان |||| %{smart_count} مشاهدين |||| %{smart_count} مشاهدًا |||| %{smart_count} مشاهد',
			en: '1 viewer |||| %{smart_count} viewers'
		}
	}
}
