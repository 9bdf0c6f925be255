import { skipToken } from '@reduxjs/toolkit/query'
import {
	type ImportJob,
	LETTERBOXD_FILES_FIELD,
	MAX_LETTERBOXD_UPLOAD_BYTES,
	MAX_LETTERBOXD_UPLOAD_MEGABYTES
} from '@sahra/contract'
import { type PickedFiles, useServices } from '@services'
import { getErrorMessage } from '@store'
import { isJobRunning, useGetImportJobQuery, useStartImportMutation } from '@store/letterboxd'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

interface LetterboxdImport {
	job: ImportJob | null
	isUploading: boolean
	isRunning: boolean
	/** Why the last chosen files were not accepted. */
	errorMessage: string | null
	chooseFiles: () => Promise<void>
}

/** Returns the latest state of `initialJob`, which the store polls until it ends. */
const useJobProgress = (initialJob: ImportJob | null): ImportJob | null => {
	const importId = initialJob && isJobRunning(initialJob) ? initialJob.id : skipToken
	return useGetImportJobQuery(importId).currentData ?? initialJob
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
