import { Alert, Button } from '@mui/material'
import type { ImportReport } from '@sahra/contract'
import type { FC } from 'react'
import { useTranslate } from 'react-admin'
import { CountTile, CountTiles } from '../../components/CountTiles'
import { FileRowsSection, RowIssuesSection } from '../../components/fields/FileRowsSection'

interface ImportReportViewProps {
	report: ImportReport
	isApplying: boolean
	isApplied: boolean
	onApply: () => void
}

const ImportStatus: FC<ImportReportViewProps> = ({ report, isApplying, isApplied, onApply }) => {
	const translate = useTranslate()
	if (isApplied) return <Alert severity='success'>{translate('import.applied')}</Alert>
	if (report.newCount + report.changedCount === 0)
		return <Alert severity='info'>{translate('import.nothingToApply')}</Alert>
	const applyButton = (
		<Button variant='contained' loading={isApplying} onClick={onApply}>
			{translate('import.apply')}
		</Button>
	)
	return (
		<Alert severity='info' action={applyButton}>
			{translate('import.preview')}
		</Alert>
	)
}

export const ImportReportView: FC<ImportReportViewProps> = props => {
	const translate = useTranslate()
	const { report } = props
	return (
		<>
			<ImportStatus {...props} />
			<CountTiles>
				<CountTile label='fields.newCount' count={report.newCount} color='success' />
				<CountTile label='fields.changedCount' count={report.changedCount} color='primary' />
				<CountTile label='fields.unchangedCount' count={report.unchangedCount} color='textPrimary' />
				<CountTile label='fields.badCount' count={report.badCount} color='error' />
			</CountTiles>
			{report.ignoredColumns.length > 0 && (
				<Alert severity='info'>
					{translate('import.ignoredColumns')} <bdi>{report.ignoredColumns.join(', ')}</bdi>
				</Alert>
			)}
			<RowIssuesSection title='import.badRows' issues={report.badRows} total={report.badCount} />
			<RowIssuesSection title='import.warnings' issues={report.warnings} total={report.warnings.length} />
			<FileRowsSection title='fields.changedCount' rows={report.changedRows} total={report.changedCount} />
			<FileRowsSection title='fields.newCount' rows={report.newRows} total={report.newCount} />
		</>
	)
}
