export const taste = {
	ar: {
		title: 'ذوقي',
		promptTitle: 'قيّم بضعة أفلام أخرى',
		promptMessage: 'عشرة أعمال تكفي لنرسم ذوقك: أنواعك ومخرجوك ونجومك.',
		progress: '{{current}} من {{total}}',
		remaining_zero: 'ذوقك جاهز',
		remaining_one: 'بقي عمل واحد',
		remaining_two: 'بقي عملان',
		remaining_few: 'بقيت {{count}} أعمال',
		remaining_many: 'بقي {{count}} عملًا',
		remaining_other: 'بقي {{count}} عمل',
		ready: 'ذوقك جاهز',
		cardHeading: 'ذوقي في السينما',
		personas: {
			light: 'الضحكة أولًا',
			romantic: 'قلبي دليلي',
			tense: 'أعصاب من حديد',
			thoughtful: 'ما بين السطور',
			warm: 'دفء اللمّة',
			epic: 'خيال بلا حدود'
		},
		stats: { titles: 'الأعمال', meanRating: 'متوسط تقييمي', topGenre: 'نوعي المفضّل' },
		genres: 'الأنواع',
		decades: 'العقود',
		directors: 'المخرجون',
		actors: 'الممثلون',
		method: 'كلما ارتفع تقييمك لعمل زاد وزنه هنا، وما شاهدته دون تقييم نحسبه بثلاث نجوم.',
		share: 'شارك ذوقك',
		shareMessage: 'هذا ذوقي في السينما على سهرة. ما ذوقك؟',
		deck: {
			title: 'تقييم سريع',
			skip: 'لم أشاهده',
			seeTaste: 'اكتشف ذوقك',
			emptyTitle: 'هذا كل ما لدينا الآن',
			emptyMessage: 'ابحث عن أعمال أخرى شاهدتها وقيّمها من صفحاتها.'
		}
	},
	en: {
		title: 'Taste',
		promptTitle: 'Rate a few more films',
		promptMessage: 'Ten titles are enough to chart your genres, directors and stars.',
		progress: '{{current}} of {{total}}',
		remaining_one: '{{count}} title to go',
		remaining_other: '{{count}} titles to go',
		ready: 'Your taste is ready',
		cardHeading: 'My taste in film',
		personas: {
			light: 'Here for the laughs',
			romantic: 'Led by the heart',
			tense: 'Nerves of steel',
			thoughtful: 'Between the lines',
			warm: 'Close to home',
			epic: 'Larger than life'
		},
		stats: { titles: 'Titles', meanRating: 'Average rating', topGenre: 'Top genre' },
		genres: 'Genres',
		decades: 'Decades',
		directors: 'Directors',
		actors: 'Actors',
		method: 'The higher you rate a title, the more it counts. A watched title with no rating counts as three stars.',
		share: 'Share your taste',
		shareMessage: 'This is my taste in film on Sahra. What is yours?',
		deck: {
			title: 'Quick rate',
			skip: 'Not seen it',
			seeTaste: 'See your taste',
			emptyTitle: 'That is all for now',
			emptyMessage: 'Search for other titles you have seen and rate them there.'
		}
	}
}
