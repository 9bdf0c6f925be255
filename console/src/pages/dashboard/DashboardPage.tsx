import { Stack, Typography } from '@mui/material'
import type { Dashboard } from '@sahra/contract'
import { useQuery } from '@tanstack/react-query'
import type { FC } from 'react'
import { useDataProvider, useTranslate } from 'react-admin'
import type { ConsoleDataProvider } from '../../api/dataProvider'
import { LinkButton } from '../../components/buttons'
import { CountTile, CountTiles } from '../../components/CountTiles'
import { Page } from '../../components/Page'
import { createListPath } from '../../components/paths'
import { ErrorAlert, LoadingState } from '../../components/RequestStatus'
import { Columns, Section } from '../../components/Section'
import { CoverageSection } from './CoverageSection'
import { DuplicatesSection, StaleFeedsSection, UnmatchedFilmsSection } from './taskSections'

const TASK_PATHS: [keyof Dashboard['taskCounts'], string][] = [
	['pendingExperts', createListPath('experts', { status: 'pending' })],
	['reportedComments', createListPath('comments', { status: 'reported' })],
	['draftReviews', createListPath('reviews', { status: 'draft' })],
	['untranslatedTitles', createListPath('titles', { view: 'untranslated' })],
	['untranslatedReviews', createListPath('reviews', { view: 'untranslated' })],
	['untranslatedCritics', createListPath('critics', { view: 'untranslated' })]
]

const DashboardContent: FC<{ dashboard: Dashboard }> = ({ dashboard }) => {
	const translate = useTranslate()
	return (
		<>
			{dashboard.isCatalogueEmpty && (
				<Section title='dashboard.welcome' action={<LinkButton to='/import' label='import.name' variant='contained' />}>
					<Typography color='textSecondary'>{translate('dashboard.firstSteps')}</Typography>
				</Section>
			)}
			<CountTiles>
				{TASK_PATHS.map(([task, path]) => (
					<CountTile
						key={task}
						label={`dashboard.${task}`}
						count={dashboard.taskCounts[task]}
						color='primary'
						to={path}
					/>
				))}
			</CountTiles>
			<CoverageSection cells={dashboard.candidateCounts} />
			<Columns>
				<Stack gap={2}>
					<StaleFeedsSection feeds={dashboard.staleFeeds} />
					<DuplicatesSection />
				</Stack>
				<UnmatchedFilmsSection films={dashboard.unmatchedFilms} />
			</Columns>
		</>
	)
}

export const DashboardPage: FC = () => {
	// A request through this provider returns the editor to the sign-in page when the session has ended.
	const dataProvider = useDataProvider<ConsoleDataProvider>()
	const { data, isPending, error, refetch } = useQuery({
		queryKey: ['dashboard'],
		queryFn: () => dataProvider.getDashboard()
	})
	return (
		<Page title='dashboard.name'>
			<ErrorAlert error={error} onRetry={refetch} />
			{isPending && <LoadingState />}
			{data && <DashboardContent dashboard={data} />}
		</Page>
	)
}
