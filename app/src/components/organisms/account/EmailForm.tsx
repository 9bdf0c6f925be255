import { Button, TextField } from '@components/atoms'
import { zodResolver } from '@hookform/resolvers/zod'
import { emailSignInSchema } from '@sahra/contract'
import { getErrorMessage } from '@store'
import type { FC } from 'react'
import { Controller, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

const formSchema = emailSignInSchema.pick({ email: true })

interface Props {
	defaultEmail: string
	/** A rejection is displayed beside the field. */
	onSubmit: (values: { email: string }) => Promise<void>
}

export const EmailForm: FC<Props> = ({ defaultEmail, onSubmit }) => {
	const { t } = useTranslation('account')
	const { control, formState, handleSubmit, setError } = useForm({
		defaultValues: { email: defaultEmail },
		resolver: zodResolver(formSchema, { error: () => t('emailInvalid') })
	})
	const submitForm = handleSubmit(values =>
		onSubmit(values).catch(error => setError('email', { message: getErrorMessage(error) }))
	)

	return (
		<>
			<Controller
				control={control}
				name='email'
				render={({ field, fieldState }) => (
					<TextField
						ref={field.ref}
						label={t('emailLabel')}
						value={field.value}
						error={fieldState.error?.message}
						placeholder='name@example.com'
						direction='ltr'
						inputMode='email'
						autoComplete='email'
						autoCapitalize='none'
						autoCorrect={false}
						enterKeyHint='send'
						onChangeText={field.onChange}
						onSubmitEditing={() => void submitForm()}
					/>
				)}
			/>
			<Button label={t('sendCode')} isLoading={formState.isSubmitting} onPress={submitForm} />
		</>
	)
}
