import { CardsSkeleton, QueryContent, Screen } from '@components/molecules'
import { BracketStep, MoodStep, ResultStep } from '@components/organisms/tonight'
import { useRemoteRunId } from '@hooks'
import type { ScreenProps } from '@navigation'
import { getNextPair, MOODS } from '@sahra/contract'
import { useAppDispatch, useAppSelector } from '@store'
import { useGetSlateQuery } from '@store/catalogue'
import { selectClosedRunId, selectJourneyRun, tonightOpened, useGetJourneyQuery } from '@store/journey'
import { type FC, useLayoutEffect } from 'react'
import { useTranslation } from 'react-i18next'

/** Loads a run that was started on another device. The journey slice stores the response. */
const RemoteRunLoader: FC<{ runId: string }> = ({ runId }) => {
	const { t } = useTranslation('tonight')
	const query = useGetJourneyQuery(runId)
	return (
		<Screen title={t('title')}>
			<QueryContent query={query} skeleton={<CardsSkeleton />}>
				{() => null}
			</QueryContent>
		</Screen>
	)
}

export const TonightScreen: FC<ScreenProps<'Tonight'>> = ({ route }) => {
	const dispatch = useAppDispatch()
	const run = useAppSelector(selectJourneyRun)
	const closedRunId = useAppSelector(selectClosedRunId)
	const remoteRunId = useRemoteRunId(useGetSlateQuery().currentData?.journey)
	useLayoutEffect(() => void dispatch(tonightOpened()), [dispatch])

	if (run) {
		const pair = getNextPair(run.candidates, run.picks)
		return pair ? <BracketStep run={run} pair={pair} /> : <ResultStep run={run} />
	}
	if (remoteRunId) return <RemoteRunLoader runId={remoteRunId} />
	// The mood can come from a link, so it is validated.
	return <MoodStep key={closedRunId} initialMood={MOODS.find(mood => mood === route.params?.mood)} />
}
