import { Button, Text } from '@components/atoms'
import { Banner, CardsSkeleton, QueryContent, Screen, Section, TabStrip, VerticalList } from '@components/molecules'
import {
	ExportOptions,
	ImportInstructions,
	ImportProgress,
	ImportSummary,
	UnmatchedItemRow
} from '@components/organisms/letterboxd'
import { usePagedQuery } from '@hooks'
import { useLetterboxdImport } from '@hooks/useLetterboxdImport'
import type { ScreenProps } from '@navigation'
import type { ImportOverview } from '@sahra/contract'
import { useGetImportOverviewInfiniteQuery } from '@store/letterboxd'
import { type FC, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

const TABS = ['import', 'export'] as const

export const LetterboxdImportScreen: FC<ScreenProps<'LetterboxdImport'>> = () => {
	const { t } = useTranslation('letterboxd')
	const [selectedTab, setSelectedTab] = useState<(typeof TABS)[number]>('import')
	const overview = usePagedQuery(useGetImportOverviewInfiniteQuery())
	const { job, isUploading, isRunning, errorMessage, chooseFiles } = useLetterboxdImport(
		overview.currentData?.latestJob ?? null
	)
	const isBusy = isUploading || isRunning

	const renderStatus = (): ReactNode => {
		if (isBusy) return <ImportProgress job={isUploading ? null : job} />
		return job ? <ImportSummary job={job} /> : <ImportInstructions />
	}

	const renderOverview = ({ unmatchedCount }: ImportOverview): ReactNode => (
		<VerticalList
			// A new import resets the scroll offset, which brings its status into view.
			key={job?.id}
			data={overview.items}
			keyExtractor={item => item.id}
			renderItem={({ item }) => <UnmatchedItemRow item={item} />}
			ListHeaderComponent={
				<View style={styles.header}>
					{renderStatus()}
					{unmatchedCount > 0 && (
						<Section title={t('unmatchedTitle', { total: unmatchedCount })}>
							<Text variant='bodySmall' color='textMuted'>
								{t('unmatchedMessage')}
							</Text>
						</Section>
					)}
				</View>
			}
			onRefresh={overview.refetch}
			onEndReached={overview.loadMore}
			isLoadingMore={overview.isLoadingMore}
		/>
	)

	const footer = (
		<>
			{errorMessage !== null && <Banner isError message={errorMessage} />}
			<Button label={t(job ? 'chooseOtherFiles' : 'chooseFiles')} onPress={chooseFiles} />
		</>
	)

	return (
		<Screen title={t('title')} footer={selectedTab === 'import' && overview.currentData && !isBusy && footer}>
			<TabStrip
				tabs={TABS.map(key => ({ key, label: t(`tabs.${key}`) }))}
				selectedKey={selectedTab}
				onSelect={setSelectedTab}
			/>
			<View style={styles.tabContent}>
				{selectedTab === 'export' ? (
					<ExportOptions />
				) : (
					<QueryContent query={overview} skeleton={<CardsSkeleton />}>
						{renderOverview}
					</QueryContent>
				)}
			</View>
		</Screen>
	)
}

const styles = StyleSheet.create(theme => ({
	tabContent: { flex: 1, paddingTop: theme.space.sm },
	header: { gap: theme.space.xl, paddingHorizontal: theme.space.lg, paddingVertical: theme.space.sm }
}))
