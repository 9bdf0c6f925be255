import { List, ListItem } from '@mui/material'
import type { Dashboard, LikelyDuplicate } from '@sahra/contract'
import type { FC, PropsWithChildren, ReactNode } from 'react'
import { useGetList, useTranslate } from 'react-admin'
import { LinkButton } from '../../components/buttons'
import { TitleReference } from '../../components/fields/summaries'
import { TextLines } from '../../components/fields/values'
import { createPrefilledPath } from '../../components/paths'
import { EmptyState, ErrorAlert, LoadingState } from '../../components/RequestStatus'
import { Section } from '../../components/Section'
import { useFormatter } from '../../i18n/useFormatter'
import { RunFeedButton } from '../../resources/listings/FeedResult'
import { CompareButton } from '../../resources/titles/DuplicateList'

const DUPLICATES_PAGE = { page: 1, perPage: 5 }

const TaskList: FC<{ emptyMessage: string; children: ReactNode[] }> = ({ emptyMessage, children }) =>
	children.length > 0 ? <List disablePadding>{children}</List> : <EmptyState message={emptyMessage} />

const TaskRow: FC<PropsWithChildren> = ({ children }) => (
	<ListItem
		disableGutters
		divider
		sx={{
			justifyContent: 'space-between',
			gap: 2,
			'& .MuiButton-root': { flexShrink: 0 },
			'&:last-child': { border: 0 }
		}}>
		{children}
	</ListItem>
)

export const StaleFeedsSection: FC<{ feeds: Dashboard['staleFeeds'] }> = ({ feeds }) => {
	const translate = useTranslate()
	const { formatText, formatTimestamp } = useFormatter()
	const formatLastSuccess = (lastSuccessAt: string | null): string =>
		lastSuccessAt
			? translate('feed.lastSuccess', { time: formatTimestamp(lastSuccessAt) })
			: translate('values.feedStatus.neverRun')
	return (
		<Section title='dashboard.staleFeeds'>
			<TaskList emptyMessage='dashboard.noStaleFeeds'>
				{feeds.map(({ id, name, lastError, lastSuccessAt }) => (
					<TaskRow key={id}>
						<TextLines
							primary={name}
							secondary={lastError ? formatText(lastError.message) : formatLastSuccess(lastSuccessAt)}
						/>
						<RunFeedButton sourceId={id} />
					</TaskRow>
				))}
			</TaskList>
		</Section>
	)
}

export const DuplicatesSection: FC = () => {
	const {
		data: pairs,
		total,
		isPending,
		error,
		refetch
	} = useGetList<LikelyDuplicate>('duplicates', { pagination: DUPLICATES_PAGE })
	return (
		<Section title='resources.duplicates.name'>
			<ErrorAlert error={error} onRetry={refetch} />
			{isPending && <LoadingState />}
			{pairs && (
				<TaskList emptyMessage='resources.duplicates.empty'>
					{pairs.map(pair => (
						<TaskRow key={pair.id}>
							<TitleReference id={pair.survivorId} />
							<CompareButton pair={pair} />
						</TaskRow>
					))}
				</TaskList>
			)}
			{Boolean(total) && <LinkButton to='/duplicates' label='common.seeAll' />}
		</Section>
	)
}

export const UnmatchedFilmsSection: FC<{ films: Dashboard['unmatchedFilms'] }> = ({ films }) => {
	const translate = useTranslate()
	return (
		<Section title='dashboard.unmatched'>
			<TaskList emptyMessage='dashboard.noUnmatched'>
				{films.map(({ name, year, userCount }) => (
					<TaskRow key={`${name} ${year}`}>
						<TextLines
							primary={year ? `${name} (${year})` : name}
							secondary={translate('dashboard.viewerCount', { smart_count: userCount })}
						/>
						<LinkButton label='ra.action.add' to={createPrefilledPath('/titles/create', { titleEn: name, year })} />
					</TaskRow>
				))}
			</TaskList>
		</Section>
	)
}
