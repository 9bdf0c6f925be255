import { VERSION_CONFLICT, type VersionedRecord } from '@sahra/contract'
import { type FC, type ReactNode, useState } from 'react'
import { CreateBase, DeleteWithConfirmButton, EditBase, useDataProvider, useResourceDefinition } from 'react-admin'
import { useParams } from 'react-router-dom'
import { hasErrorCode } from '../../api/httpClient'
import { useNotifyError } from '../../api/useAction'
import { LinkButton } from '../buttons'
import { Page } from '../Page'
import { createListPath } from '../paths'
import { LoadingState } from '../RequestStatus'
import { ConflictAlert } from './ConflictAlert'
import { RecordForm, type RecordFormProps } from './RecordForm'

/** A form that opened on a list's cached record would discard typed text when the fresh record arrived. */
const UNCACHED_QUERY = { meta: { purpose: 'edit' }, gcTime: 0 }

export const RecordCreatePage: FC<RecordFormProps> = formProps => {
	const { name } = useResourceDefinition()
	return (
		<Page title={`resources.${name}.create`} layout='form'>
			<CreateBase redirect='list'>
				<RecordForm {...formProps} />
			</CreateBase>
		</Page>
	)
}

interface RecordEditPageProps extends Pick<RecordFormProps, 'schema' | 'children'> {
	renderActions?: (id: string) => ReactNode
}

export const RecordEditPage: FC<RecordEditPageProps> = ({ schema, renderActions, children }) => {
	const { name } = useResourceDefinition()
	const { id = '' } = useParams()
	const dataProvider = useDataProvider()
	const notifyError = useNotifyError()
	const [conflictingRecord, setConflictingRecord] = useState<VersionedRecord | null>(null)

	const handleSaveError = (error: Error): void => {
		if (!hasErrorCode(error, VERSION_CONFLICT)) return notifyError(error)
		dataProvider.getOne<VersionedRecord>(name, { id }).then(({ data }) => setConflictingRecord(data), notifyError)
	}

	const actions = (
		<>
			{renderActions?.(id)}
			<LinkButton label='form.history' to={createListPath('audit-entries', { resource: name, recordId: id })} />
		</>
	)
	const deleteButton = (
		<DeleteWithConfirmButton
			confirmTitle='form.confirmRemoval'
			confirmContent={`resources.${name}.deleteWarning`}
			sx={{ marginInlineStart: 'auto' }}
		/>
	)

	return (
		<Page title={`resources.${name}.edit`} layout='form' actions={actions}>
			<EditBase
				mutationMode='pessimistic'
				mutationOptions={{ onError: handleSaveError }}
				queryOptions={UNCACHED_QUERY}
				loading={<LoadingState />}>
				<RecordForm schema={schema} buttons={deleteButton}>
					{conflictingRecord?.id === id && (
						<ConflictAlert latestRecord={conflictingRecord} onResolve={() => setConflictingRecord(null)} />
					)}
					{children}
				</RecordForm>
			</EditBase>
		</Page>
	)
}
