import { Text, TextField } from '@components/atoms'
import { countCharacters } from '@sahra/contract'
import type { ComponentProps, ReactNode } from 'react'
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { detectTextDirection } from './textDirection'

interface Props<Values extends FieldValues, Output> extends ComponentProps<typeof TextField> {
	control: Control<Values, unknown, Output>
	name: FieldPath<Values>
	/** Shown when the form's schema rejects the value. */
	invalidMessage?: string
	/** Makes the field multiline, with a counter. Longer text is flagged instead of being truncated. */
	characterLimit?: number
}

export const FormTextField = <Values extends FieldValues, Output>({
	control,
	name,
	invalidMessage,
	characterLimit,
	...props
}: Props<Values, Output>): ReactNode => {
	const { t } = useTranslation('experts')
	const { field, fieldState } = useController({ control, name })
	const value = (field.value as string | undefined) ?? ''
	const length = countCharacters(value)
	const isMultiline = characterLimit !== undefined
	const isTooLong = isMultiline && length > characterLimit
	const schemaError = fieldState.invalid ? invalidMessage : undefined

	return (
		<View style={styles.field}>
			<TextField
				direction={detectTextDirection(value)}
				{...props}
				ref={field.ref}
				value={value}
				error={isTooLong ? t('tooLong', { maxLength: characterLimit }) : schemaError}
				multiline={isMultiline}
				onChangeText={field.onChange}
				style={isMultiline && styles.multilineInput}
			/>
			{isMultiline && (
				<Text variant='caption' color={isTooLong ? 'danger' : 'textMuted'} align='end'>
					{t('characterCount', { length, maxLength: characterLimit })}
				</Text>
			)}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	field: { gap: theme.space.xs },
	multilineInput: { minHeight: 112, maxHeight: 220, textAlignVertical: 'top' }
}))
