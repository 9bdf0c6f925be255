import WarningIcon from '@mui/icons-material/ErrorOutline'
import { Stack, Table, TableBody, TableCell, TableContainer, TableHead, TableRow, Typography } from '@mui/material'
import { BRACKET_SIZE, COUNTRIES, type Dashboard, MOODS } from '@sahra/contract'
import type { FC } from 'react'
import { useTranslate } from 'react-admin'
import { Section } from '../../components/Section'
import { useFormatter } from '../../i18n/useFormatter'
import { RADII } from '../../theme/colors'
import { createTintStyle } from '../../theme/tint'

const CandidateCount: FC<{ count: number }> = ({ count }) => {
	const translate = useTranslate()
	const { formatCount } = useFormatter()
	const isTooFew = count < BRACKET_SIZE
	return (
		<Stack
			direction='row'
			alignItems='center'
			justifyContent='center'
			gap={0.5}
			height={36}
			borderRadius={RADII.poster}
			fontWeight={isTooFew ? 600 : 400}
			sx={theme => createTintStyle(theme, isTooFew ? 'error' : 'neutral')}>
			{isTooFew && <WarningIcon fontSize='inherit' titleAccess={translate('dashboard.tooFew')} />}
			{formatCount(count)}
		</Stack>
	)
}

export const CoverageSection: FC<{ cells: Dashboard['candidateCounts'] }> = ({ cells }) => {
	const translate = useTranslate()
	const hasGaps = cells.some(cell => cell.count < BRACKET_SIZE)
	const summary = (
		<Typography variant='body2' color='textSecondary'>
			{translate(hasGaps ? 'dashboard.coverageHelp' : 'dashboard.coverageComplete')}
		</Typography>
	)
	return (
		<Section title='dashboard.coverage' action={summary}>
			<TableContainer role='region' aria-label={translate('dashboard.coverage')} tabIndex={0}>
				<Table sx={{ minWidth: 860, tableLayout: 'fixed', '& th, & td': { border: 0, padding: 0.25 } }}>
					<TableHead>
						<TableRow>
							<TableCell width={130}>{translate('dashboard.mood')}</TableCell>
							{COUNTRIES.map(country => (
								<TableCell key={country} align='center'>
									{translate(`values.country.${country}`)}
								</TableCell>
							))}
						</TableRow>
					</TableHead>
					<TableBody>
						{MOODS.map(mood => (
							<TableRow key={mood}>
								<TableCell component='th' scope='row'>
									{translate(`values.mood.${mood}`)}
								</TableCell>
								{COUNTRIES.map(country => (
									<TableCell key={country}>
										<CandidateCount
											count={cells.find(cell => cell.mood === mood && cell.country === country)?.count ?? 0}
										/>
									</TableCell>
								))}
							</TableRow>
						))}
					</TableBody>
				</Table>
			</TableContainer>
		</Section>
	)
}
