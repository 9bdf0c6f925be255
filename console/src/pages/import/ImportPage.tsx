import { Stack, Tab, Tabs, Typography } from '@mui/material'
import {
	type FileImportQuery,
	IMPORT_KINDS,
	type ImportKind,
	type ImportReport,
	MAX_IMPORT_UPLOAD_BYTES
} from '@sahra/contract'
import { useMutation } from '@tanstack/react-query'
import { type DragEvent, type FC, useState } from 'react'
import { useTranslate } from 'react-admin'
import { uploadFile } from '../../api/httpClient'
import { FileButton } from '../../components/buttons'
import { Page } from '../../components/Page'
import { ErrorAlert } from '../../components/RequestStatus'
import { Section } from '../../components/Section'
import { RADII } from '../../theme/colors'
import { ImportReportView } from './ImportReportView'

const MAIN_COLUMNS: Record<ImportKind, string> = {
	titles: 'externalId, type, titleAr, titleEn, year, genres, tone, directors, cast, runtime',
	critics: 'id, nameAr, nameEn, bioAr, bioEn, channelUrl, avatarUrl',
	reviews: 'externalId, criticId, score, oneLinerAr, oneLinerEn, videoUrl, publishedAt',
	offers: 'externalId, country, serviceId, serviceName, deepLink, webUrl, addedAt',
	showtimes: 'externalId, country, status, city, cinemaName, releaseDate, times, bookingUrl'
}

const importFile = (query: FileImportQuery, file: File): Promise<ImportReport> =>
	uploadFile(`imports?${new URLSearchParams(query)}`, file, MAX_IMPORT_UPLOAD_BYTES)

const FileImport: FC<{ kind: ImportKind }> = ({ kind }) => {
	const translate = useTranslate()
	const dryRun = useMutation({ mutationFn: (file: File) => importFile({ kind, mode: 'dry-run' }, file) })
	const appliedRun = useMutation({ mutationFn: (file: File) => importFile({ kind, mode: 'apply' }, file) })

	const selectFile = (file: File): void => {
		appliedRun.reset()
		dryRun.mutate(file)
	}

	const handleDrop = (event: DragEvent): void => {
		event.preventDefault()
		const file = event.dataTransfer.files.item(0)
		if (file) selectFile(file)
	}

	return (
		<>
			<Section>
				<Stack
					alignItems='center'
					gap={1}
					padding={3}
					border='1px dashed'
					borderColor='text.secondary'
					borderRadius={RADII.control}
					onDragOver={event => event.preventDefault()}
					onDrop={handleDrop}>
					<FileButton
						label='import.choose'
						accept='.csv,.tsv,.txt,.xlsx'
						isLoading={dryRun.isPending}
						onSelect={selectFile}
					/>
					<Typography variant='body2' color='textSecondary' textAlign='center'>
						<bdi>{dryRun.variables?.name ?? translate('import.limits')}</bdi>
					</Typography>
				</Stack>
				<Typography variant='body2' color='textSecondary' marginTop={1}>
					{translate('import.columns')} <bdi>{MAIN_COLUMNS[kind]}</bdi>
				</Typography>
			</Section>
			<ErrorAlert error={dryRun.error ?? appliedRun.error} />
			{dryRun.isSuccess && (
				<ImportReportView
					report={appliedRun.data ?? dryRun.data}
					isApplying={appliedRun.isPending}
					isApplied={appliedRun.isSuccess}
					onApply={() => appliedRun.mutate(dryRun.variables)}
				/>
			)}
		</>
	)
}

export const ImportPage: FC = () => {
	const translate = useTranslate()
	const [selectedKind, setSelectedKind] = useState<ImportKind>('titles')
	return (
		<Page title='import.name' description='import.description' layout='form'>
			<Tabs
				value={selectedKind}
				onChange={(_event, kind: ImportKind) => setSelectedKind(kind)}
				variant='scrollable'
				aria-label={translate('fields.kind')}>
				{IMPORT_KINDS.map(kind => (
					<Tab key={kind} value={kind} label={translate(`values.importKind.${kind}`)} />
				))}
			</Tabs>
			<FileImport key={selectedKind} kind={selectedKind} />
		</Page>
	)
}
