export const notifications = {
	ar: {
		title: 'الإشعارات',
		titleWithUnread: 'الإشعارات، لديك جديد',
		unread: 'جديد',
		emptyTitle: 'لا جديد بعد',
		emptyMessage: 'أضف أعمالًا إلى قائمتك، وسنخبرك حين تصل إلى المنصّات أو السينما.',
		settings: 'إعدادات الإشعارات',
		quietHours: 'لا نرسل شيئًا بين 10 مساءً و9 صباحًا بتوقيت بلدك.',
		kinds: {
			streaming: { label: 'تنبيهات المنصّات', description: 'حين يصل عمل من قائمتك إلى منصّة في بلدك' },
			cinema: { label: 'تنبيهات السينما', description: 'حين يبدأ عرض فيلم من قائمتك' },
			themedNight: { label: 'سهرات خاصة', description: 'ليالٍ يختار محرّرونا أفلامها' },
			digest: { label: 'ملخّص الأسبوع', description: 'اختياراتك كل خميس، بإشعار وبالبريد' }
		},
		locked: {
			title: 'لا تفوّت فيلمًا تنتظره',
			message: 'مع سهرة برو نخبرك حين يصل عمل من قائمتك إلى المنصّات أو السينما.',
			action: 'افتحها مع برو'
		},
		undetermined: {
			title: 'اسمح لنا بتنبيهك',
			message: 'نحتاج إلى إذنك لتظهر الإشعارات على هذا الهاتف.',
			action: 'اسمح بالإشعارات'
		},
		denied: {
			title: 'الإشعارات متوقّفة',
			message: 'اسمح لسهرة بالإشعارات من إعدادات هاتفك، ثم اختر هنا ما يصلك.',
			action: 'افتح إعدادات الهاتف'
		}
	},
	en: {
		title: 'Notifications',
		titleWithUnread: 'Notifications, some unread',
		unread: 'New',
		emptyTitle: 'Nothing new yet',
		emptyMessage: 'Add titles to your watchlist and we will tell you when they reach streaming or cinemas.',
		settings: 'Notification settings',
		quietHours: 'Nothing is sent between 10 pm and 9 am in your country.',
		kinds: {
			streaming: { label: 'Streaming alerts', description: 'When a watchlist title starts streaming in your country' },
			cinema: { label: 'Cinema alerts', description: 'When a watchlist film reaches cinemas' },
			themedNight: { label: 'Themed nights', description: 'Evenings programmed by our editors' },
			digest: { label: 'Weekly digest', description: 'Your picks every Thursday, by notification and e-mail' }
		},
		locked: {
			title: 'Never miss a film you are waiting for',
			message: 'With Sahra Pro we tell you when a watchlist title reaches streaming or cinemas.',
			action: 'Unlock with Pro'
		},
		undetermined: {
			title: 'Let us alert you',
			message: 'We need your permission to show notifications on this phone.',
			action: 'Allow notifications'
		},
		denied: {
			title: 'Notifications are off',
			message: 'Allow notifications for Sahra in your phone’s settings, then choose here what you get.',
			action: 'Open system settings'
		}
	}
}
