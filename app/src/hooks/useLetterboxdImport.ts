import { skipToken } from '@reduxjs/toolkit/query'
import {
	type ImportJob,
	LETTERBOXD_FILES_FIELD,
	MAX_LETTERBOXD_UPLOAD_BYTES,
	MAX_LETTERBOXD_UPLOAD_MEGABYTES,
	RUNNING_IMPORT_STATES
} from '@sahra/contract'
import { type PickedFiles, useServices } from '@services'
import { getErrorMessage, useAppDispatch } from '@store'
import { letterboxdApi, refreshImportedData, useGetImportJobQuery, useStartImportMutation } from '@store/letterboxd'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

const POLLING_INTERVAL_MS = 500

interface LetterboxdImport {
	job: ImportJob | null
	isUploading: boolean
	isRunning: boolean
	/** Why the last chosen files were not accepted. */
	errorMessage: string | null
	chooseFiles: () => Promise<void>
}

const isJobRunning = (job: ImportJob | null): boolean => job !== null && RUNNING_IMPORT_STATES.includes(job.state)

/** Polls `initialJob` until it ends, then reloads what it imported. Returns the job's latest state. */
const useJobProgress = (initialJob: ImportJob | null): ImportJob | null => {
	const dispatch = useAppDispatch()
	const importId = initialJob && isJobRunning(initialJob) ? initialJob.id : skipToken
	const job = letterboxdApi.endpoints.getImportJob.useQueryState(importId).currentData ?? initialJob
	const hasEnded = isJobRunning(initialJob) && !isJobRunning(job)
	useGetImportJobQuery(importId, { pollingInterval: hasEnded ? 0 : POLLING_INTERVAL_MS })
	useEffect(() => {
		if (hasEnded) dispatch(refreshImportedData())
	}, [dispatch, hasEnded])
	return job
}

/** Picks and uploads export files. Follows that import, or `latestJob` until one is started. */
export const useLetterboxdImport = (latestJob: ImportJob | null): LetterboxdImport => {
	const { t } = useTranslation('letterboxd')
	const { filePicker, crashReporter } = useServices()
	const [startImport, { data: startedJob, isLoading: isUploading }] = useStartImportMutation()
	const [errorMessage, setErrorMessage] = useState<string | null>(null)
	const job = useJobProgress(startedJob ?? latestJob)

	const pickFiles = (): Promise<PickedFiles | null> =>
		filePicker.pickFiles(LETTERBOXD_FILES_FIELD).catch((error: unknown) => {
			crashReporter.captureError(error)
			setErrorMessage(t('pickFailed'))
			return null
		})

	const chooseFiles = async (): Promise<void> => {
		setErrorMessage(null)
		const files = await pickFiles()
		if (!files) return
		if (files.byteCount > MAX_LETTERBOXD_UPLOAD_BYTES) {
			setErrorMessage(t('tooLarge', { megabytes: MAX_LETTERBOXD_UPLOAD_MEGABYTES }))
		} else {
			const { error } = await startImport(files.formData)
			if (error) setErrorMessage(getErrorMessage(error))
		}
		await files.releaseFiles().catch(crashReporter.captureError)
	}

	return { job, isUploading, isRunning: isJobRunning(job), errorMessage, chooseFiles }
}
