export const experts = {
	ar: {
		section: 'خبراء السينما',
		showAll: 'كل آراء الخبراء ({{total}})',
		pinned: 'مثبّت',
		notCounted: 'خارج تقييم سهرة',
		hiddenByEditors: 'أخفى المحرّرون هذا التعليق، فلا يراه غيرك.',
		characterCount: '{{length}} من {{maxLength}}',
		tooLong: 'الحدّ الأقصى {{maxLength}} حرف.',
		name: 'الاسم الذي يراه الناس',
		nameRequired: 'اكتب اسمًا يظهر مع آرائك.',
		locked: {
			title: 'لخبراء السينما',
			message: 'مع باقة خبير السينما تنشر آراءك ويتابعك الناس، وتدخل درجاتك في تقييم سهرة بعد التوثيق.'
		},
		score: {
			title: 'درجة الخبير',
			add: 'أضف درجتك',
			label: 'درجتك',
			unset: '؟',
			hint: 'اسحب لتختار درجتك',
			required: 'اختر درجة أولًا.',
			increase: 'زِد نصف درجة',
			decrease: 'أنقص نصف درجة',
			verdicts: [
				'لا يُحتمل',
				'سيّئ جدًا',
				'سيّئ',
				'ضعيف',
				'دون المتوقّع',
				'مقبول',
				'لا بأس به',
				'جيد',
				'رائع',
				'استثنائي',
				'تحفة'
			],
			comment: 'تعليقك (اختياري)',
			commentPlaceholder: 'ما الذي بقي معك منه؟ بلا حرق للأحداث ولا إساءة.',
			unverified: 'تُنشر درجتك الآن، وتدخل في تقييم سهرة بعد توثيق حسابك.',
			submit: 'انشر',
			saved: 'نُشرت درجتك'
		},
		menu: {
			open: 'خيارات رأي {{name}}',
			edit: 'عدّل درجتك',
			pin: 'ثبّت التعليق',
			unpin: 'ألغِ التثبيت',
			pinNeedsVerification: 'يُتاح التثبيت بعد توثيق حسابك.',
			delete: 'احذف درجتك',
			deleteMessage: 'ستُحذف الدرجة وتعليقها نهائيًا.',
			deleted: 'حُذفت درجتك',
			report: 'أبلغ عن التعليق',
			reportPrompt: 'ما المشكلة في هذا التعليق؟',
			reasons: {
				offensive: 'مسيء أو يحضّ على الكراهية',
				spoiler: 'يحرق الأحداث',
				spam: 'إعلان أو إزعاج',
				other: 'سبب آخر'
			},
			reported: 'شكرًا لك. أخفيناه عنك وسيراجعه المحرّرون.',
			block: 'احظر {{name}}',
			blockDescription: 'لن ترى درجات هذا الحساب ولا تعليقاته.',
			blocked: 'تم الحظر. يمكنك إلغاؤه من الإعدادات.'
		},
		discard: { title: 'تخرج دون حفظ؟', message: 'سيضيع ما كتبته هنا.', confirm: 'اخرج دون حفظ' },
		profile: { title: 'ملفّك العام', view: 'اعرض الملف', bio: 'نبذة عنك', saved: 'حُفظ ملفّك' },
		verification: {
			title: 'التوثيق',
			none: 'بعد التوثيق تدخل درجاتك في تقييم سهرة، وتستطيع تثبيت تعليقاتك.',
			pending: 'طلبك عند المحرّرين. تُحتسب درجاتك كلّها فور الموافقة.',
			declined: 'حسابك غير موثّق حاليًا. أرسل طلبًا جديدًا فيه المزيد عن أعمالك.',
			verified: 'حسابك موثّق. تدخل كل درجة لك في تقييم سهرة بنصف وزن درجة الناقد.',
			message: 'حدّث المحرّرين عن خبرتك',
			messagePlaceholder: 'دراستك، كتاباتك، أو عملك في السينما',
			messageRequired: 'اكتب سطرًا أو سطرين عن خبرتك.',
			link: 'رابط لأعمالك (اختياري)',
			linkInvalid: 'اكتب الرابط كاملًا، بدءًا بـ https.',
			submit: 'اطلب التوثيق'
		},
		blocked: {
			emptyTitle: 'لم تحظر أحدًا',
			emptyMessage: 'يمكنك حظر أي خبير من قائمة الخيارات بجانب تعليقه.',
			unblock: 'ألغِ الحظر',
			unblockExpert: 'ألغِ الحظر عن {{name}}'
		}
	},
	en: {
		section: 'Cinema Experts',
		showAll: 'All Expert scores ({{total}})',
		pinned: 'Pinned',
		notCounted: 'Not in the rating',
		hiddenByEditors: 'Editors have hidden this comment. Only you can see it.',
		characterCount: '{{length}} of {{maxLength}}',
		tooLong: 'The limit is {{maxLength}} characters.',
		name: 'Public name',
		nameRequired: 'Enter a name to show with your scores.',
		locked: {
			title: 'For Cinema Experts',
			message:
				'With Cinema Expert you publish scores and gain followers. Once verified, your scores count in the Sahra rating.'
		},
		score: {
			title: 'Expert Score',
			add: 'Add your Expert score',
			label: 'Your score',
			unset: '?',
			hint: 'Slide to choose your score',
			required: 'Choose a score first.',
			increase: 'Up half a point',
			decrease: 'Down half a point',
			verdicts: [
				'Unwatchable',
				'Awful',
				'Bad',
				'Weak',
				'Disappointing',
				'Passable',
				'Decent',
				'Good',
				'Great',
				'Exceptional',
				'A masterpiece'
			],
			comment: 'Your comment (optional)',
			commentPlaceholder: 'What stayed with you? No spoilers, no abuse.',
			unverified: 'Your score is published now, and counts in the Sahra rating once you are verified.',
			submit: 'Publish',
			saved: 'Your score is published'
		},
		menu: {
			open: 'Options for the score by {{name}}',
			edit: 'Edit your score',
			pin: 'Pin comment',
			unpin: 'Unpin comment',
			pinNeedsVerification: 'Pinning unlocks once you are verified.',
			delete: 'Delete your score',
			deleteMessage: 'The score and its comment will be deleted for good.',
			deleted: 'Your score is deleted',
			report: 'Report comment',
			reportPrompt: 'What is wrong with this comment?',
			reasons: {
				offensive: 'Abusive or hateful',
				spoiler: 'Spoils the story',
				spam: 'Advertising or spam',
				other: 'Something else'
			},
			reported: 'Thank you. It is hidden for you, and editors will review it.',
			block: 'Block {{name}}',
			blockDescription: 'You will not see their scores or comments.',
			blocked: 'Blocked. You can undo this in Settings.'
		},
		discard: {
			title: 'Leave without saving?',
			message: 'What you entered here will be lost.',
			confirm: 'Leave without saving'
		},
		profile: { title: 'Your public profile', view: 'View profile', bio: 'About you', saved: 'Your profile is saved' },
		verification: {
			title: 'Verification',
			none: 'Once verified, your scores count in the Sahra rating and you can pin your comments.',
			pending: 'Your request is with the editors. All your scores count as soon as they approve it.',
			declined: 'You are not verified at the moment. Send a new request with more about your work.',
			verified: 'You are verified. Each of your scores counts in the Sahra rating at half a critic’s weight.',
			message: 'Tell the editors about your experience',
			messagePlaceholder: 'Your studies, writing or work in film',
			messageRequired: 'Write a line or two about your experience.',
			link: 'A link to your work (optional)',
			linkInvalid: 'Enter the full link, starting with https.',
			submit: 'Request verification'
		},
		blocked: {
			emptyTitle: 'You have not blocked anyone',
			emptyMessage: 'You can block an Expert from the menu beside their comment.',
			unblock: 'Unblock',
			unblockExpert: 'Unblock {{name}}'
		}
	}
}
