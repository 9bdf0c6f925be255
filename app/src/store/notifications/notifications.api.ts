import type { Notice, NoticeRead, NotificationPrefs, Page, PushDevice } from '@sahra/contract'
import { baseApi, CURSOR_PAGINATION } from '@store'

export const notificationsApi = baseApi.enhanceEndpoints({ addTagTypes: ['Notice'] }).injectEndpoints({
	endpoints: build => ({
		listNotices: build.infiniteQuery<Page<Notice>, void, string | null>({
			infiniteQueryOptions: CURSOR_PAGINATION,
			query: ({ pageParam }) => ({ url: '/notices', params: { cursor: pageParam } }),
			providesTags: ['Notice']
		}),
		getNotice: build.query<Notice, string>({
			query: noticeId => ({ url: `/notices/${encodeURIComponent(noticeId)}` })
		}),
		markNoticeRead: build.mutation<void, NoticeRead & { noticeId: string }>({
			query: ({ noticeId, ...body }) => ({ method: 'PUT', url: `/notices/${noticeId}/read`, body }),
			invalidatesTags: (_result, error) => (error ? [] : ['Notice']),
			extraOptions: { hasOwnErrorDisplay: true }
		}),
		getNotificationPrefs: build.query<NotificationPrefs, void>({ query: () => ({ url: '/notification-prefs' }) }),
		setNotificationPref: build.mutation<NotificationPrefs, { name: keyof NotificationPrefs; isEnabled: boolean }>({
			query: ({ name, isEnabled }) => ({ method: 'PUT', url: '/notification-prefs', body: { [name]: isEnabled } }),
			onQueryStarted: async ({ name, isEnabled }, { dispatch, queryFulfilled }) => {
				const optimisticUpdate = dispatch(
					notificationsApi.util.updateQueryData('getNotificationPrefs', undefined, prefs => {
						prefs[name] = isEnabled
					})
				)
				await queryFulfilled.catch(() => optimisticUpdate.undo())
			}
		}),
		registerDevice: build.mutation<void, PushDevice>({
			query: body => ({ method: 'PUT', url: '/push/device', body }),
			extraOptions: { hasOwnErrorDisplay: true }
		})
	})
})

export const {
	useListNoticesInfiniteQuery,
	useGetNoticeQuery,
	useMarkNoticeReadMutation,
	useGetNotificationPrefsQuery,
	useSetNotificationPrefMutation
} = notificationsApi
