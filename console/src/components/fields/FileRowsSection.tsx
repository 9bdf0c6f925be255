import { Table, TableBody, TableCell, TableContainer, TableHead, TableRow, Typography } from '@mui/material'
import type { RowIssue } from '@sahra/contract'
import type { FC } from 'react'
import { useTranslate } from 'react-admin'
import { useFormatter } from '../../i18n/useFormatter'
import { Section } from '../Section'

interface FileRowsSectionProps {
	/** A translation key. */
	title: string
	rows: { line: number; label: string; columns?: string[] }[]
	/** The count in the entire file, of which `rows` are the first. */
	total: number
}

export const FileRowsSection: FC<FileRowsSectionProps> = ({ title, rows, total }) => {
	const translate = useTranslate()
	const { formatCount } = useFormatter()
	if (rows.length === 0) return null
	const hasColumns = rows.some(row => row.columns)
	const truncationNote = total > rows.length && (
		<Typography variant='body2' color='textSecondary'>
			{translate('import.truncated', { shown: formatCount(rows.length), total: formatCount(total) })}
		</Typography>
	)
	return (
		<Section title={title} action={truncationNote}>
			<TableContainer role='region' aria-label={translate(title)} tabIndex={0} sx={{ maxHeight: 360 }}>
				<Table>
					<TableHead>
						<TableRow>
							<TableCell width={80}>{translate('import.line')}</TableCell>
							<TableCell>{translate('import.details')}</TableCell>
							{hasColumns && <TableCell width='25%'>{translate('import.column')}</TableCell>}
						</TableRow>
					</TableHead>
					<TableBody>
						{rows.map(({ line, label, columns }, index) => (
							<TableRow key={index}>
								<TableCell>{line}</TableCell>
								<TableCell>
									<bdi>{label}</bdi>
								</TableCell>
								{hasColumns && <TableCell>{columns?.join(', ')}</TableCell>}
							</TableRow>
						))}
					</TableBody>
				</Table>
			</TableContainer>
		</Section>
	)
}

export const RowIssuesSection: FC<{ title: string; issues: RowIssue[]; total: number }> = ({
	issues,
	...sectionProps
}) => {
	const { formatText } = useFormatter()
	const rows = issues.map(({ line, column, message }) => ({
		line,
		label: formatText(message),
		columns: column ? [column] : undefined
	}))
	return <FileRowsSection {...sectionProps} rows={rows} />
}
