export const letterboxd = {
	ar: {
		title: 'ليتربوكسد',
		tabs: { import: 'استيراد', export: 'تصدير' },
		introTitle: 'انقل أفلامك إلى سهرة',
		introMessage: 'ما شاهدته وتقييماتك وقائمتك ومفضّلاتك، كلها بتواريخها.',
		steps: [
			'افتح إعدادات حسابك في موقع ليتربوكسد.',
			'صدّر بياناتك واحفظ الملف المضغوط كما هو.',
			'عُد إلى هنا واختر الملف.'
		],
		openLetterboxd: 'افتح إعدادات ليتربوكسد',
		chooseFiles: 'اختر ملف التصدير',
		chooseOtherFiles: 'استورد ملفًا آخر',
		pickFailed: 'تعذّر فتح الملف. احفظه على هاتفك ثم أعد المحاولة.',
		tooLarge: 'حجم الملفات أكبر من {{megabytes}} ميغابايت. اختر الملف الذي نزّلته من ليتربوكسد.',
		states: {
			uploading: 'نرفع ملفاتك…',
			parsing: 'نقرأ ملفاتك…',
			matching: 'نبحث عن أفلامك…',
			done: 'اكتمل الاستيراد',
			failed: 'لم يكتمل الاستيراد'
		},
		progressLabel: 'تقدّم الاستيراد',
		progressMessage: 'يمكنك مغادرة هذه الصفحة، وسنُكمل نحن.',
		failedMessage: 'لم تفقد شيئًا من مكتبتك. نزّل ملف التصدير من جديد ثم أعد المحاولة.',
		counts: {
			watched: 'شاهدتها',
			ratings: 'تقييماتي',
			watchlist: 'قائمتي',
			likes: 'أعجبتني',
			favourites: 'المفضّلة',
			unmatched: 'لم نجدها'
		},
		openLibrary: 'افتح مكتبتي',
		problems: 'ما تعذّرت قراءته ({{total}})',
		problemLine: 'السطر {{line}}',
		unmatchedTitle: 'أفلام لم نجدها ({{total}})',
		unmatchedMessage: 'ابحث عن الفيلم بنفسك، أو اتركه وسنضيفه إلى مكتبتك حين يصل إلى سهرة.',
		reasons: { unknown: 'ليس في سهرة بعد', noYear: 'بلا سنة إنتاج', ambiguous: 'أكثر من فيلم بهذا الاسم' },
		matchTitle: 'اختر الفيلم الصحيح',
		matchSource: 'في ليتربوكسد: {{film}}',
		confirmTitle: 'هل هذا هو الفيلم؟',
		confirmMessage: 'سننقل ما سجّلته عن «{{source}}» إلى «{{target}}».',
		confirmMatch: 'نعم، أضفه إلى مكتبتي',
		matched: 'أضفنا «{{name}}» إلى مكتبتك.',
		exportMessage: 'أفلامك ملكك. احفظها في ملف يقرؤه ليتربوكسد وبرامج الجداول.',
		exportLists: { watched: 'ما شاهدته وتقييماتك', watchlist: 'قائمة المشاهدة' },
		exportNote:
			'ارفع ملف قائمة المشاهدة من صفحة قائمتك في ليتربوكسد، كي لا تُسجَّل أفلامها كأنك شاهدتها. لا يشمل التصدير المسلسلات.',
		exportFailed: 'تعذّرت مشاركة الملف. حاول مرة أخرى.'
	},
	en: {
		title: 'Letterboxd',
		tabs: { import: 'Import', export: 'Export' },
		introTitle: 'Bring your films to Sahra',
		introMessage: 'Your watched films, ratings, watchlist and favourites, with their dates.',
		steps: [
			'Open your settings on the Letterboxd website.',
			'Export your data and keep the ZIP as it is.',
			'Come back here and choose that file.'
		],
		openLetterboxd: 'Open Letterboxd settings',
		chooseFiles: 'Choose export file',
		chooseOtherFiles: 'Import another file',
		pickFailed: 'We could not open that file. Save it to your phone and try again.',
		tooLarge: 'The files are larger than {{megabytes}} MB. Choose the file that you downloaded from Letterboxd.',
		states: {
			uploading: 'Uploading your files…',
			parsing: 'Reading your files…',
			matching: 'Finding your films…',
			done: 'Import complete',
			failed: 'The import did not finish'
		},
		progressLabel: 'Import progress',
		progressMessage: 'You can leave this screen. We will carry on.',
		failedMessage: 'Nothing in your library was lost. Download your export again and retry.',
		counts: {
			watched: 'Watched',
			ratings: 'Ratings',
			watchlist: 'Watchlist',
			likes: 'Likes',
			favourites: 'Favourites',
			unmatched: 'Unmatched'
		},
		openLibrary: 'Open my library',
		problems: 'What we could not read ({{total}})',
		problemLine: 'line {{line}}',
		unmatchedTitle: 'Unmatched films ({{total}})',
		unmatchedMessage: 'Search for a film yourself, or leave it and we will add it when it comes to Sahra.',
		reasons: { unknown: 'Not in Sahra yet', noYear: 'No release year', ambiguous: 'Several films have this name' },
		matchTitle: 'Choose the right film',
		matchSource: 'On Letterboxd: {{film}}',
		confirmTitle: 'Is this the film?',
		confirmMessage: 'What you logged for “{{source}}” will be added to “{{target}}”.',
		confirmMatch: 'Yes, add it to my library',
		matched: '“{{name}}” is in your library.',
		exportMessage: 'Your films are yours. Save them as a CSV file that Letterboxd and spreadsheets can read.',
		exportLists: { watched: 'Watched films and ratings', watchlist: 'Watchlist' },
		exportNote:
			'Import the watchlist file from your watchlist page on Letterboxd, so that its films are not marked as watched. Series are not included.',
		exportFailed: 'We could not share the file. Try again.'
	}
}
