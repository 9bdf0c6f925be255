import { setNotificationPermission } from '../support/notifications.ts'

export default [
	{ name: 'notices', login: 'pro', path: '/notices' },
	{ name: 'notices-empty', path: '/notices' },
	{ name: 'notices-offline', path: '/notices', api: 'unreachable' },
	{
		name: 'notice-themed-night',
		login: 'pro',
		path: async ({ client }) => {
			const { body } = await client.get('/notices')
			return `/notices/${body.items.find(notice => notice.kind === 'themedNight').id}`
		}
	},
	...['granted', 'denied'].map(permission => ({
		name: `notification-settings-${permission}`,
		user: { tier: 'pro' },
		path: '/settings/notifications',
		beforeLoad: page => setNotificationPermission(page, permission)
	})),
	{ name: 'notification-settings-locked', path: '/settings/notifications' }
]
