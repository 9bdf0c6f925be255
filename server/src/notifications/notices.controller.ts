import { Body, Controller, Get, Param, Put, Query } from '@nestjs/common'
import {
	type IdParams,
	idParamsSchema,
	type Notice,
	noticePageSchema,
	type NoticeRead,
	noticeReadSchema,
	noticeSchema,
	type NotificationPrefs,
	notificationPrefsSchema,
	notificationPrefsUpdateSchema,
	type Page,
	type PageQuery,
	pageQuerySchema,
	type User
} from '@sahra/contract'
import { CurrentUser } from '../http/api-request.ts'
import { Endpoint } from '../http/endpoint.decorator.ts'
import { NoticesService } from './notices.service.ts'
import { NotificationPrefsService } from './notification-prefs.service.ts'

@Controller()
export class NoticesController {
	constructor(
		private readonly notices: NoticesService,
		private readonly prefs: NotificationPrefsService
	) {}

	@Get('notices')
	@Endpoint({ access: 'user', summary: 'Your notices, newest first', response: noticePageSchema })
	listNotices(@CurrentUser() user: User, @Query({ schema: pageQuerySchema }) query: PageQuery): Promise<Page<Notice>> {
		return this.notices.listNotices(user, query)
	}

	@Get('notices/:id')
	@Endpoint({ access: 'user', summary: 'A notice with all of its titles', response: noticeSchema })
	getNotice(@CurrentUser() user: User, @Param({ schema: idParamsSchema }) { id }: IdParams): Promise<Notice> {
		return this.notices.getNotice(user, id)
	}

	@Put('notices/:id/read')
	@Endpoint({ access: 'user', summary: 'Mark a notice, and optionally all older ones, as read' })
	markRead(
		@CurrentUser() user: User,
		@Param({ schema: idParamsSchema }) { id }: IdParams,
		@Body({ schema: noticeReadSchema }) { includesOlder }: NoticeRead
	): Promise<void> {
		return this.notices.markRead(user.id, id, includesOlder)
	}

	@Get('notification-prefs')
	@Endpoint({ access: 'user', summary: 'The kinds of notice that are turned on', response: notificationPrefsSchema })
	getPrefs(@CurrentUser() user: User): Promise<NotificationPrefs> {
		return this.prefs.getPrefs(user.id)
	}

	@Put('notification-prefs')
	@Endpoint({ access: 'pro', summary: 'Turn kinds of notice on or off', response: notificationPrefsSchema })
	updatePrefs(
		@CurrentUser() user: User,
		@Body({ schema: notificationPrefsUpdateSchema }) update: Partial<NotificationPrefs>
	): Promise<NotificationPrefs> {
		return this.prefs.updatePrefs(user.id, update)
	}
}
