import { Stack, Typography } from '@mui/material'
import { FEED_SHRUNK, type FeedSource } from '@sahra/contract'
import type { FC } from 'react'
import { useTranslate } from 'react-admin'
import { ActionButton } from '../../components/buttons'
import { StatusChip } from '../../components/fields/values'
import { useFormatter } from '../../i18n/useFormatter'

const COUNT_FIELDS = ['newCount', 'changedCount', 'unchangedCount', 'removedCount', 'badCount'] as const

export const RunFeedButton: FC<{ sourceId: string; isShrinkAccepted?: boolean }> = ({ sourceId, isShrinkAccepted }) => (
	<ActionButton
		label={isShrinkAccepted ? 'feed.acceptShrink' : 'feed.run'}
		successMessage='feed.finished'
		request={{ method: 'POST', url: `feed-sources/${sourceId}/run`, data: { isShrinkAccepted } }}
	/>
)

export const FeedResult: FC<{ source: FeedSource }> = ({ source: { id, lastError, lastResult } }) => {
	const translate = useTranslate()
	const { formatCount, formatList, formatText } = useFormatter()
	if (!lastError && !lastResult) return <StatusChip vocabulary='feedStatus' value='neverRun' />
	const counts = COUNT_FIELDS.flatMap(field =>
		lastResult?.[field] ? `${translate(`fields.${field}`)}: ${formatCount(lastResult[field])}` : []
	)
	return (
		<Stack alignItems='start' gap={0.5} minWidth={200}>
			<StatusChip vocabulary='feedStatus' value={lastError ? 'failed' : 'succeeded'} />
			<Typography variant='caption' color='textSecondary'>
				{lastError ? formatText(lastError.message) : formatList(counts)}
			</Typography>
			{lastError?.code === FEED_SHRUNK && <RunFeedButton sourceId={id} isShrinkAccepted />}
		</Stack>
	)
}
