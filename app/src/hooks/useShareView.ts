import { useServices } from '@services'
import { useAppDispatch } from '@store'
import { toastShown } from '@store/ui'
import { type RefObject, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import type { View } from 'react-native'

/** Returns a ref to attach to a view, and a function that shares an image of that view with `message`. */
export const useShareView = (): { viewRef: RefObject<View | null>; shareView: (message: string) => Promise<void> } => {
	const { t } = useTranslation('tonight')
	const dispatch = useAppDispatch()
	const { sharing, crashReporter } = useServices()
	const viewRef = useRef<View>(null)

	const shareView = async (message: string): Promise<void> => {
		if (!viewRef.current) return
		try {
			await sharing.shareViewImage(viewRef.current, message)
		} catch (error) {
			crashReporter.captureError(error)
			dispatch(toastShown({ message: t('shareFailed') }))
		}
	}
	return { viewRef, shareView }
}
