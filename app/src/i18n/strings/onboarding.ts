export const onboarding = {
	ar: {
		tagline: 'من «ماذا نشاهد الليلة؟» إلى فيلم تبدأه الآن، بترشيح نقّاد عرب تثق بهم.',
		languageNames: { ar: 'العربية', en: 'English' },
		countryTitle: 'أين تسهر؟',
		countryMessage: 'لنعرض لك ما هو متاح في منصّات بلدك وصالاته.',
		criticsTitle: 'بمن تثق؟',
		criticsMessage: 'تابع النقّاد الذين يشبه ذوقُهم ذوقَك، ونبني ترشيحاتك على آرائهم.',
		skip: 'ليس الآن',
		sessionExpired: 'انتهت جلستك. سجّل الدخول من جديد.'
	},
	en: {
		tagline: 'From “what do we watch tonight?” to a film you can start now, led by Arab critics you trust.',
		languageNames: { ar: 'العربية', en: 'English' },
		countryTitle: 'Where do you watch?',
		countryMessage: 'So we show what is streaming and in cinemas near you.',
		criticsTitle: 'Who do you trust?',
		criticsMessage: 'Follow critics whose taste is close to yours. Their reviews shape your picks.',
		skip: 'Skip for now',
		sessionExpired: 'Your session has ended. Sign in again.'
	}
}
