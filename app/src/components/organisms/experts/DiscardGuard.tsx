import { ConfirmSheet } from '@components/molecules'
import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native'
import { type FC, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

/** Asks before the back button, the back gesture or a link closes a screen that has unsaved changes. */
export const DiscardGuard: FC<{ hasUnsavedChanges: boolean }> = ({ hasUnsavedChanges }) => {
	const { t } = useTranslation('experts')
	const navigation = useNavigation()
	const [preventedAction, setPreventedAction] = useState<NavigationAction | null>(null)

	usePreventRemove(hasUnsavedChanges, ({ data }) => {
		Keyboard.dismiss()
		setPreventedAction(data.action)
	})

	const discardChanges = (): void => {
		setPreventedAction(null)
		if (preventedAction) navigation.dispatch(preventedAction)
	}

	return (
		<ConfirmSheet
			title={t('discard.title')}
			message={t('discard.message')}
			confirmLabel={t('discard.confirm')}
			isOpen={preventedAction !== null}
			onConfirm={discardChanges}
			onClose={() => setPreventedAction(null)}
		/>
	)
}
