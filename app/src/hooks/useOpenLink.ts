import { isSafeDeepLink } from '@sahra/contract'
import { useServices } from '@services'
import { useAppDispatch } from '@store'
import { toastShown } from '@store/ui'
import { useTranslation } from 'react-i18next'

/**
 * Returns a function that opens the first of `urls` that the device can handle, or shows "Not available to open".
 * Each URL is attempted directly, because canOpenURL is false for schemes that the app does not declare.
 */
export const useOpenLink = (): ((...urls: (string | null)[]) => Promise<void>) => {
	const { links } = useServices()
	const dispatch = useAppDispatch()
	const { t } = useTranslation()

	return async (...urls) => {
		for (const url of urls) {
			if (url === null || !isSafeDeepLink(url)) continue
			try {
				return await links.openUrl(url)
			} catch {
				// No installed app handles this URL, so the next one is attempted.
			}
		}
		dispatch(toastShown({ message: t('linkUnavailable') }))
	}
}
