export const library = {
	ar: {
		lists: { watched: 'شاهدتها', onWatchlist: 'قائمتي', rating: 'تقييماتي', liked: 'أعجبتني' },
		actions: {
			watched: 'شاهدته',
			liked: 'أعجبني',
			onWatchlist: 'قائمتي',
			favourite: 'مفضّل',
			notInterested: 'لا يهمّني'
		},
		rate: 'قيّمه',
		yourRating: 'تقييمك {{rating}}',
		halfStarHint: 'لمسة ثانية للنصف',
		clearRatingHint: 'لمسة أخرى للحذف',
		rateStars: 'قيّمه {{rating}} من 5',
		starsOutOfFive: '{{rating}} من 5 نجوم',
		favourites: 'المفضّلة',
		titleCount_zero: 'لا أعمال',
		titleCount_one: 'عمل واحد',
		titleCount_two: 'عملان',
		titleCount_few: '{{count}} أعمال',
		titleCount_many: '{{count}} عملًا',
		titleCount_other: '{{count}} عمل',
		sorts: { date: 'الأحدث', title: 'أبجديًا' },
		sortBy: { date: 'الترتيب أبجديًا. رتّب حسب التاريخ', title: 'الأحدث أولًا. رتّب حسب الاسم' },
		onMyServices: 'على منصّاتي',
		options: 'خيارات {{name}}',
		remove: 'إزالة',
		removeFrom: {
			watched: 'أزِله مما شاهدت',
			onWatchlist: 'أزِله من قائمتي',
			rating: 'احذف التقييم',
			liked: 'ألغِ الإعجاب'
		},
		removedFrom: {
			watched: 'أزلنا «{{name}}» مما شاهدت',
			onWatchlist: 'أزلنا «{{name}}» من قائمتك',
			rating: 'حذفنا تقييم «{{name}}»',
			liked: 'أزلنا «{{name}}» مما أعجبك'
		},
		editRefused: 'لم يُحفظ تعديلك على «{{name}}». {{reason}}',
		empty: {
			watched: { title: 'مكتبتك تبدأ بفيلم', message: 'سجّل ما شاهدته، فتقترب ترشيحاتنا من ذوقك.' },
			onWatchlist: { title: 'لا شيء في قائمتك بعد', message: 'احفظ هنا ما تنوي مشاهدته في سهرة قادمة.' },
			rating: { title: 'لم تقيّم شيئًا بعد', message: 'امنح نجومك لما شاهدت، واكتشف أيّ النقّاد يشبهك.' },
			liked: { title: 'لا إعجابات بعد', message: 'المس القلب في صفحة أي عمل أحببته لتجده هنا.' },
			services: {
				title: 'لا شيء منها على منصّاتك',
				message: 'اختر المنصّات التي تشترك فيها لنعرض المتاح عليها من قائمتك.'
			}
		},
		chooseServices: 'اختر منصّاتك',
		findTitle: 'ابحث عن فيلم أو مسلسل',
		quickRate: 'قيّم أعمالًا تعرفها',
		importLetterboxd: 'استورد من ليتربوكسد',
		notInterested: {
			title: 'لا يهمّني',
			description: 'لن نرشّح لك هذه الأعمال في الرئيسية ولا في جولة الليلة.',
			hidden: 'لن نرشّح لك «{{name}}» بعد الآن',
			restore: 'أعِده',
			restoreTitle: 'أعِد {{name}} إلى الترشيحات',
			restored: 'عاد «{{name}}» إلى ترشيحاتك',
			emptyTitle: 'لم تستبعد شيئًا',
			emptyMessage: 'اختر «لا يهمّني» في صفحة أي عمل، فلا نرشّحه لك مرة أخرى.'
		}
	},
	en: {
		lists: { watched: 'Watched', onWatchlist: 'Watchlist', rating: 'Ratings', liked: 'Liked' },
		actions: {
			watched: 'Watched',
			liked: 'Like',
			onWatchlist: 'Watchlist',
			favourite: 'Favourite',
			notInterested: 'Not interested'
		},
		rate: 'Rate',
		yourRating: 'You rated {{rating}}',
		halfStarHint: 'Tap again for half',
		clearRatingHint: 'Tap again to clear',
		rateStars: 'Rate {{rating}} out of 5',
		starsOutOfFive: '{{rating}} out of 5 stars',
		favourites: 'Favourites',
		titleCount_one: '{{count}} title',
		titleCount_other: '{{count}} titles',
		sorts: { date: 'Newest', title: 'A to Z' },
		sortBy: { date: 'A to Z. Sort by date', title: 'Newest first. Sort by title' },
		onMyServices: 'My services',
		options: 'Options for {{name}}',
		remove: 'Remove',
		removeFrom: {
			watched: 'Remove from Watched',
			onWatchlist: 'Remove from Watchlist',
			rating: 'Remove rating',
			liked: 'Remove from Liked'
		},
		removedFrom: {
			watched: 'Removed {{name}} from Watched',
			onWatchlist: 'Removed {{name}} from your watchlist',
			rating: 'Removed your rating of {{name}}',
			liked: 'Removed {{name}} from Liked'
		},
		editRefused: 'Your change to {{name}} was not saved. {{reason}}',
		empty: {
			watched: {
				title: 'A library starts with one film',
				message: 'Log what you have seen, and your picks get closer to your taste.'
			},
			onWatchlist: { title: 'Your watchlist is empty', message: 'Save what you want to watch on another evening.' },
			rating: {
				title: 'No ratings yet',
				message: 'Give stars to what you have seen, and find the critics who agree with you.'
			},
			liked: { title: 'Nothing liked yet', message: 'Tap the heart on a title you loved to keep it here.' },
			services: {
				title: 'None on your services',
				message: 'Choose the services you subscribe to, and see what they stream from your watchlist.'
			}
		},
		chooseServices: 'Choose your services',
		findTitle: 'Find a film or series',
		quickRate: 'Rate titles you know',
		importLetterboxd: 'Import from Letterboxd',
		notInterested: {
			title: 'Not interested',
			description: 'These titles stay out of Home and Tonight.',
			hidden: 'We will not suggest {{name}} again',
			restore: 'Restore',
			restoreTitle: 'Restore {{name}}',
			restored: '{{name}} can be suggested again',
			emptyTitle: 'Nothing hidden',
			emptyMessage: 'Choose Not interested on any title, and we will stop suggesting it.'
		}
	}
}
