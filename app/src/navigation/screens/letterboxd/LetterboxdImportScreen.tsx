import { Button, Text } from '@components/atoms'
import { Banner, CardsSkeleton, QueryContent, Screen, Section, VerticalList } from '@components/molecules'
import {
	ExportSection,
	ImportInstructions,
	ImportProgress,
	ImportSummary,
	UnmatchedItemRow
} from '@components/organisms/letterboxd'
import { usePagedQuery } from '@hooks'
import { useLetterboxdImport } from '@hooks/useLetterboxdImport'
import type { ScreenProps } from '@navigation'
import { useGetImportOverviewInfiniteQuery } from '@store/letterboxd'
import type { FC, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

export const LetterboxdImportScreen: FC<ScreenProps<'LetterboxdImport'>> = () => {
	const { t } = useTranslation('letterboxd')
	const overview = usePagedQuery(useGetImportOverviewInfiniteQuery())
	const { job, isUploading, isRunning, errorMessage, chooseFiles } = useLetterboxdImport(
		overview.currentData?.latestJob ?? null
	)

	const renderStatus = (): ReactNode => {
		if (isUploading || isRunning) return <ImportProgress job={isUploading ? null : job} />
		return job ? <ImportSummary job={job} /> : <ImportInstructions />
	}

	const footer = (
		<>
			{errorMessage !== null && <Banner isError message={errorMessage} />}
			<Button
				label={t(job ? 'chooseOtherFiles' : 'chooseFiles')}
				disabled={isUploading || isRunning}
				onPress={chooseFiles}
			/>
		</>
	)

	return (
		<Screen title={t('title')} footer={overview.currentData && footer}>
			<QueryContent query={overview} skeleton={<CardsSkeleton />}>
				{({ unmatchedCount }) => (
					<VerticalList
						// A new import resets the scroll offset, which brings its status into view.
						key={job?.id}
						data={overview.items}
						keyExtractor={item => item.id}
						renderItem={({ item }) => <UnmatchedItemRow item={item} />}
						ListHeaderComponent={
							<View style={styles.header}>
								{renderStatus()}
								<ExportSection />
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
				)}
			</QueryContent>
		</Screen>
	)
}

const styles = StyleSheet.create(theme => ({
	header: { gap: theme.space.xl, paddingHorizontal: theme.space.lg, paddingVertical: theme.space.sm }
}))
