import { QueryContent, Screen, TitleRow, TitleRowsSkeleton, VerticalList } from '@components/molecules'
import { NoticeHeader } from '@components/organisms/notifications'
import type { ScreenProps } from '@navigation'
import { useGetNoticeQuery } from '@store/notifications'
import type { FC } from 'react'

/** The titles of a themed night, a digest or a bundled alert. */
export const NoticeScreen: FC<ScreenProps<'Notice'>> = ({ route }) => {
	const query = useGetNoticeQuery(route.params.noticeId)
	return (
		<Screen>
			<QueryContent query={query} skeleton={<TitleRowsSkeleton />}>
				{notice => (
					<VerticalList
						data={notice.titles}
						keyExtractor={title => title.id}
						renderItem={({ item }) => <TitleRow title={item} />}
						ListHeaderComponent={<NoticeHeader notice={notice} />}
					/>
				)}
			</QueryContent>
		</Screen>
	)
}
