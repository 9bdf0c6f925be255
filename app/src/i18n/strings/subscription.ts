export const subscription = {
	ar: {
		upgradeTitle: 'سهرات أكثر مع برو',
		seePlans: 'شاهد الباقات',
		benefits: {
			journeys: 'جولات «الليلة» بلا حدود',
			swap: 'بدّل أي اقتراح لا يعجبك',
			alerts: 'تنبيه حين يصل فيلمك إلى المنصّات أو السينما',
			breakdown: 'تحليل آراء النقّاد في كل عمل'
		}
	},
	en: {
		upgradeTitle: 'Upgrade your evenings',
		seePlans: 'See plans',
		benefits: {
			journeys: 'Unlimited Tonight journeys',
			swap: 'Swap any pick you don’t like',
			alerts: 'Alerts when your films reach streaming or cinemas',
			breakdown: 'Critic breakdowns on every title'
		}
	}
}
