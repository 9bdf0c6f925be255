import { i18n } from '@i18n'
import { createAction } from '@reduxjs/toolkit'
import {
	addImpliedFields,
	type LibraryField,
	type LibraryFields,
	LIBRARY_LISTS,
	LIST_DATE_FIELDS,
	type TitleSummary
} from '@sahra/contract'
import type { AppThunk } from '@store'
import { toastShown } from '@store/ui'
import { pick } from 'es-toolkit/object'
import { selectLibraryFields } from './library.selectors'

export interface EntryEdit {
	title: TitleSummary
	fields: Partial<LibraryFields>
}

/** The edit time is assigned on dispatch, so the action can be created in advance, as for an undo button. */
export const entryEdited = createAction<EntryEdit>('library/entryEdited')

/** Returns the fields that restore `previous` after an edit of `fields`, covering what either edit implies. */
const getUndoFields = (previous: LibraryFields, fields: Partial<LibraryFields>): Partial<LibraryFields> => {
	const listAffectedFields = (edit: Partial<LibraryFields>): LibraryField[] =>
		Object.keys(addImpliedFields(edit)) as LibraryField[]
	const editedFields = listAffectedFields(fields)
	const dateFields = LIBRARY_LISTS.filter(list => editedFields.includes(list)).map(list => LIST_DATE_FIELDS[list])
	return pick(previous, listAffectedFields(pick(previous, [...editedFields, ...dateFields])))
}

/** Applies an edit and returns the edit that reverts it. */
export const editEntry =
	({ title, fields }: EntryEdit): AppThunk<EntryEdit> =>
	(dispatch, getState) => {
		const undoFields = getUndoFields(selectLibraryFields(getState(), title.id), fields)
		dispatch(entryEdited({ title, fields }))
		return { title, fields: undoFields }
	}

/** Applies an edit and shows `message` in a toast with an undo button. */
export const editEntryWithToast =
	(edit: EntryEdit, message: string): AppThunk =>
	dispatch => {
		const action = entryEdited(dispatch(editEntry(edit)))
		dispatch(toastShown({ message, button: { label: i18n.t('undo'), action } }))
	}
