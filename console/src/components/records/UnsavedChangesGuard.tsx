import type { FC } from 'react'
import { Confirm, useFormIsDirty } from 'react-admin'
import { NavigationType, useBeforeUnload, useBlocker } from 'react-router-dom'

/** The location state of the navigation that follows a successful write. */
export const RECORD_WRITTEN = 'record-written'

/** Replaces react-admin's `warnWhenUnsavedChanges`, which stops warning after a save that the server refused. */
export const UnsavedChangesGuard: FC = () => {
	const isDirty = useFormIsDirty()
	const blocker = useBlocker(({ currentLocation, nextLocation, historyAction }) => {
		// The written form stays mounted until the next page has rendered.
		const isWritten =
			currentLocation.state === RECORD_WRITTEN ||
			(historyAction === NavigationType.Push && nextLocation.state === RECORD_WRITTEN)
		return isDirty && !isWritten && nextLocation.pathname !== currentLocation.pathname
	})
	useBeforeUnload(event => {
		if (isDirty) event.preventDefault()
	})
	return (
		<Confirm
			isOpen={blocker.state === 'blocked'}
			title='form.unsaved'
			content='form.unsavedWarning'
			confirm='form.discard'
			onConfirm={() => blocker.proceed?.()}
			onClose={() => blocker.reset?.()}
		/>
	)
}
