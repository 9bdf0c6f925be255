import { VERSION_CONFLICT, type VersionedRecord } from '@sahra/contract'
import { noop } from 'es-toolkit/function'
import { type FC, type ReactNode, useState } from 'react'
import {
	CreateBase,
	DeleteWithConfirmButton,
	EditBase,
	useDataProvider,
	useEditContext,
	useNotify,
	useResourceDefinition
} from 'react-admin'
import { useNavigate, useParams } from 'react-router-dom'
import { hasErrorCode } from '../../api/httpClient'
import { useNotifyError } from '../../api/useAction'
import { LinkButton } from '../buttons'
import { Page } from '../Page'
import { createListPath } from '../paths'
import { ErrorAlert, LoadingState } from '../RequestStatus'
import { ConflictAlert } from './ConflictAlert'
import { RecordForm, type RecordFormProps } from './RecordForm'
import { RECORD_WRITTEN } from './UnsavedChangesGuard'

/** A form that opened on a list's cached record would discard typed text when the fresh record arrived. */
const UNCACHED_QUERY = { meta: { purpose: 'edit' }, gcTime: 0 }

/** Returns the success callback of a write. `message` is a translation key. */
const useReturnToList = (message: string): (() => void) => {
	const { name } = useResourceDefinition()
	const notify = useNotify()
	const navigate = useNavigate()
	return () => {
		notify(message)
		void navigate(`/${name}`, { state: RECORD_WRITTEN })
	}
}

export const RecordCreatePage: FC<RecordFormProps> = formProps => {
	const { name } = useResourceDefinition()
	const handleCreated = useReturnToList('ra.notification.created')
	return (
		<Page title={`resources.${name}.create`} layout='form'>
			<CreateBase mutationOptions={{ onSuccess: handleCreated }}>
				<RecordForm {...formProps} />
			</CreateBase>
		</Page>
	)
}

const LoadError: FC = () => {
	const { error, refetch } = useEditContext()
	return <ErrorAlert error={error} onRetry={refetch} />
}

interface RecordEditPageProps extends Pick<RecordFormProps, 'schema' | 'children'> {
	renderActions?: (id: string) => ReactNode
}

export const RecordEditPage: FC<RecordEditPageProps> = ({ schema, renderActions, children }) => {
	const { name } = useResourceDefinition()
	const { id = '' } = useParams()
	const dataProvider = useDataProvider()
	const notifyError = useNotifyError()
	const handleUpdated = useReturnToList('ra.notification.updated')
	const handleDeleted = useReturnToList('ra.notification.deleted')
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
			mutationOptions={{ onSuccess: handleDeleted }}
			confirmTitle='form.confirmRemoval'
			confirmContent={`resources.${name}.deleteWarning`}
			sx={{ marginInlineStart: 'auto' }}
		/>
	)

	return (
		<Page title={`resources.${name}.edit`} layout='form' actions={actions}>
			<EditBase
				mutationMode='pessimistic'
				mutationOptions={{ onSuccess: handleUpdated, onError: handleSaveError }}
				queryOptions={{ ...UNCACHED_QUERY, onError: noop }}
				loading={<LoadingState />}
				error={<LoadError />}>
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
