import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import type { AxiosRequestConfig } from 'axios'
import { useNotify, useRefresh } from 'react-admin'
import { sendRequest } from './httpClient'

export const useNotifyError = (): ((error: Error) => void) => {
	const notify = useNotify()
	return ({ message }) => notify(message, { type: 'error', messageArgs: { _: message } })
}

/** A write other than create, update or delete. It reports its outcome and reloads the data on the page. */
export const useAction = (successMessage: string): UseMutationResult<unknown, Error, AxiosRequestConfig> => {
	const notify = useNotify()
	const notifyError = useNotifyError()
	const refresh = useRefresh()
	return useMutation({
		mutationFn: (request: AxiosRequestConfig) => sendRequest(request),
		onSuccess: () => notify(successMessage),
		onError: notifyError,
		onSettled: () => refresh()
	})
}
