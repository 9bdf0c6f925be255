import { Alert, AlertTitle, Button } from '@mui/material'
import { listFieldChanges, type VersionedRecord } from '@sahra/contract'
import type { FC } from 'react'
import { useTranslate } from 'react-admin'
import { useFormContext } from 'react-hook-form'
import { ChangesTable } from '../fields/ChangesTable'

/** Shows what another writer changed, and rebases the form's edits onto `latestRecord`. */
export const ConflictAlert: FC<{ latestRecord: VersionedRecord; onResolve: () => void }> = ({
	latestRecord,
	onResolve
}) => {
	const translate = useTranslate()
	const { getValues, reset, formState } = useFormContext()
	const loadedRecord = formState.defaultValues ?? {}

	const combineEdits = (): void => {
		const ownEdits = listFieldChanges(loadedRecord, getValues()).map(({ field, after }) => [field, after] as const)
		reset(latestRecord)
		reset({ ...latestRecord, ...Object.fromEntries(ownEdits) }, { keepDefaultValues: true })
		onResolve()
	}

	return (
		<Alert severity='error' variant='outlined' icon={false} sx={{ backgroundColor: 'background.paper' }}>
			<AlertTitle>{translate('form.conflict')}</AlertTitle>
			{translate('form.conflictHelp')}
			<ChangesTable changes={listFieldChanges(loadedRecord, latestRecord)} />
			<Button variant='contained' autoFocus onClick={combineEdits} sx={{ margin: 0.5, marginTop: 2 }}>
				{translate('form.combine')}
			</Button>
		</Alert>
	)
}
