import type { TextFieldProps } from '@mui/material'
import { InputHelperText, useTranslate } from 'react-admin'
import { useController } from 'react-hook-form'
import { getFieldProps } from './basicInputs'

interface FieldInputState<Value> {
	value: Value | undefined
	setValue: (value: Value) => void
	/** The label, helper text, error state and ref of the TextField that shows the value. */
	textFieldProps: Pick<TextFieldProps, 'label' | 'error' | 'helperText' | 'inputRef'>
}

/** Binds a custom input to the form field `source`. */
export const useFieldInput = <Value,>(source: string): FieldInputState<Value> => {
	const translate = useTranslate()
	const { field, fieldState } = useController({ name: source })
	const { label, helperText } = getFieldProps(source)
	return {
		value: field.value as Value | undefined,
		setValue: field.onChange,
		textFieldProps: {
			label: translate(label),
			error: fieldState.invalid,
			helperText: <InputHelperText error={fieldState.error?.message} helperText={helperText} />,
			inputRef: field.ref
		}
	}
}
