export const listings = {
	ar: {
		cinemas: {
			statuses: { now: 'يُعرض الآن', soon: 'قريبًا' },
			changeCountry: '{{country}}، تغيير البلد',
			allCities: 'كل المدن',
			opensOn: 'يبدأ عرضه {{date}}',
			dateUnknown: 'الموعد لم يُعلن بعد',
			otherCinemas_zero: '{{cinema}} فقط',
			otherCinemas_one: '{{cinema}} وصالة أخرى',
			otherCinemas_two: '{{cinema}} وصالتان أخريان',
			otherCinemas_few: '{{cinema}} و{{count}} صالات أخرى',
			otherCinemas_many: '{{cinema}} و{{count}} صالة أخرى',
			otherCinemas_other: '{{cinema}} و{{count}} صالة أخرى',
			emptyTitles: { now: 'لا عروض الآن', soon: 'لا أفلام قادمة بعد' },
			emptyMessage: 'نحدّث العروض كل يوم. وإلى ذلك الحين، السهرة في البيت.',
			emptyCityMessage: 'لم نجد شيئًا في هذه المدينة. جرّب مدينة أخرى.',
			showAllCities: 'اعرض كل المدن',
			openWhatsNew: 'تصفّح جديد المنصّات'
		},
		whatsNew: {
			title: 'ما الجديد',
			allServices: 'كل المنصّات',
			spotlight: 'الأعلى تقييمًا بين الجديد',
			periods: { thisWeek: 'وصل هذا الأسبوع', lastWeek: 'الأسبوع الماضي' },
			today: 'اليوم',
			yesterday: 'أمس',
			emptyTitle: 'لا جديد في آخر أسبوعين',
			emptyMessage: 'نتابع منصّات بلدك كل يوم، وكل ما يصل إليها تجده هنا.',
			showAllServices: 'اعرض كل المنصّات'
		}
	},
	en: {
		cinemas: {
			statuses: { now: 'Now Showing', soon: 'Coming Soon' },
			changeCountry: '{{country}}, change country',
			allCities: 'All cities',
			opensOn: 'Opens {{date}}',
			dateUnknown: 'Date to be announced',
			otherCinemas_one: '{{cinema}} and {{count}} more',
			otherCinemas_other: '{{cinema}} and {{count}} more',
			emptyTitles: { now: 'Nothing showing right now', soon: 'Nothing announced yet' },
			emptyMessage: 'Listings update every day. Until then, make it a night in.',
			emptyCityMessage: 'We found nothing in this city. Try another one.',
			showAllCities: 'Show all cities',
			openWhatsNew: 'See what’s new on streaming'
		},
		whatsNew: {
			title: 'What’s New',
			allServices: 'All services',
			spotlight: 'Top-rated new arrival',
			periods: { thisWeek: 'Added this week', lastWeek: 'Last week' },
			today: 'Today',
			yesterday: 'Yesterday',
			emptyTitle: 'Nothing new in the last two weeks',
			emptyMessage: 'We check your country’s services every day. Whatever arrives will be here.',
			showAllServices: 'Show all services'
		}
	}
}
