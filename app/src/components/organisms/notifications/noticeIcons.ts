import { CalendarIcon, type IconSource, MoonStarIcon, TicketIcon, TvIcon } from '@icons'
import type { NoticeKind } from '@sahra/contract'

export const NOTICE_ICONS: Record<NoticeKind, IconSource> = {
	streaming: TvIcon,
	cinema: TicketIcon,
	themedNight: MoonStarIcon,
	digest: CalendarIcon
}
