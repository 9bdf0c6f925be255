export const settings = {
	ar: {
		title: 'الإعدادات',
		language: 'اللغة',
		country: 'البلد',
		services: 'منصّاتي',
		servicesMessage: 'اختر المنصّات التي تشترك فيها، لنعرضها أولًا وتحصر بها جولتك وقائمتك.',
		noServicesTitle: 'لا منصّات بعد',
		noServicesMessage: 'تظهر المنصّات هنا حين تتوفّر أعمالها في بلدك.',
		notifications: 'الإشعارات',
		subscription: 'الاشتراك',
		expertProfile: 'ملفّ الخبير',
		letterboxd: 'استيراد وتصدير ليتربوكسد',
		notInterested: 'أعمال لا تهمّني',
		blocked: 'الحسابات المحظورة',
		privacyPolicy: 'سياسة الخصوصية',
		terms: 'شروط الاستخدام',
		account: 'الحساب',
		signOut: 'تسجيل الخروج',
		signOutMessage: 'تبقى مكتبتك محفوظة في حسابك، وتجدها حين تعود.',
		signOutPendingMessage: 'لديك تعديلات لم تصل إلى حسابك بعد. نحفظها على هذا الهاتف ونرسلها حين تعود إلى الحساب نفسه.',
		deleteAccount: 'حذف الحساب'
	},
	en: {
		title: 'Settings',
		language: 'Language',
		country: 'Country',
		services: 'My services',
		servicesMessage:
			'Choose the services you pay for. We list them first, and you can narrow Tonight and your watchlist to them.',
		noServicesTitle: 'No services yet',
		noServicesMessage: 'Services appear here once they have titles in your country.',
		notifications: 'Notifications',
		subscription: 'Subscription',
		expertProfile: 'Expert profile',
		letterboxd: 'Letterboxd import and export',
		notInterested: 'Not interested',
		blocked: 'Blocked accounts',
		privacyPolicy: 'Privacy policy',
		terms: 'Terms of use',
		account: 'Account',
		signOut: 'Sign out',
		signOutMessage: 'Your library stays in your account for when you come back.',
		signOutPendingMessage:
			'Some edits have not reached your account yet. They stay on this phone and are sent when you sign back in to it.',
		deleteAccount: 'Delete account'
	}
}
