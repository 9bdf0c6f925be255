import { Button, Card, Icon, Text } from '@components/atoms'
import { Sheet } from '@components/molecules'
import { useFormatter } from '@i18n'
import { CircleAlertIcon, CircleCheckIcon } from '@icons'
import { useAppNavigation } from '@navigation'
import { type ImportCounts, importCountsSchema, type ImportJob } from '@sahra/contract'
import { type FC, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

const COUNT_NAMES = importCountsSchema.keyof().options
/** Above this text size, the counts are laid out in two columns instead of three. */
const LARGE_FONT_SCALE = 1.2

const CountGrid: FC<{ counts: ImportCounts }> = ({ counts }) => {
	const { t } = useTranslation('letterboxd')
	return (
		<View role='list' style={styles.grid}>
			{COUNT_NAMES.map(name => (
				<View key={name} accessible role='listitem' style={styles.count}>
					<Text variant='title' align='center'>
						{counts[name]}
					</Text>
					<Text variant='caption' color='textMuted' align='center'>
						{t(`counts.${name}`)}
					</Text>
				</View>
			))}
		</View>
	)
}

const ProblemList: FC<Pick<ImportJob, 'problems'>> = ({ problems }) => {
	const { t } = useTranslation('letterboxd')
	const formatter = useFormatter()
	return problems.map(({ path, line, message }, index) => (
		<View key={index}>
			<Text variant='captionStrong' color='textMuted'>
				{formatter.joinDetails([path, line !== null && t('problemLine', { line })])}
			</Text>
			<Text variant='bodySmall'>{message}</Text>
		</View>
	))
}

/** The outcome of an import that has ended. */
export const ImportSummary: FC<{ job: ImportJob }> = ({ job }) => {
	const { t } = useTranslation('letterboxd')
	const formatter = useFormatter()
	const navigation = useAppNavigation()
	const [isProblemSheetOpen, setIsProblemSheetOpen] = useState(false)
	const isDone = job.state === 'done'
	const problemsTitle = t('problems', { total: job.problemCount })

	const header = (
		<View style={styles.header}>
			<Icon source={isDone ? CircleCheckIcon : CircleAlertIcon} size={30} color={isDone ? 'success' : 'danger'} />
			<View style={styles.headerTexts}>
				<Text role='heading' variant='heading' aria-live='polite'>
					{t(`states.${job.state}`)}
				</Text>
				<Text variant='caption' color='textMuted'>
					{formatter.formatRelativeTime(job.createdAt)}
				</Text>
			</View>
		</View>
	)

	if (!isDone) {
		return (
			<Card>
				{header}
				<Text>{t('failedMessage')}</Text>
				<ProblemList problems={job.problems} />
			</Card>
		)
	}
	return (
		<Card>
			{header}
			<CountGrid counts={job.counts} />
			<Button
				label={t('openLibrary')}
				variant='secondary'
				isCompact
				onPress={() => navigation.navigate('LibraryTab', { screen: 'Library', pop: true })}
			/>
			{job.problemCount > 0 && (
				<Button label={problemsTitle} variant='text' isCompact onPress={() => setIsProblemSheetOpen(true)} />
			)}
			<Sheet title={problemsTitle} isOpen={isProblemSheetOpen} onClose={() => setIsProblemSheetOpen(false)}>
				<ProblemList problems={job.problems} />
			</Sheet>
		</Card>
	)
}

const styles = StyleSheet.create((theme, runtime) => ({
	header: { flexDirection: 'row', alignItems: 'center', gap: theme.space.md },
	headerTexts: { flex: 1 },
	grid: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.sm },
	count: {
		flexGrow: 1,
		flexBasis: runtime.fontScale > LARGE_FONT_SCALE ? '45%' : '30%',
		paddingHorizontal: theme.space.xs,
		paddingVertical: theme.space.sm,
		borderRadius: theme.radius.control,
		backgroundColor: theme.colors.background
	}
}))
