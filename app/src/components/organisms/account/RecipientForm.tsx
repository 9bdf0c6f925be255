import { Button, TextField } from '@components/atoms'
import { zodResolver } from '@hookform/resolvers/zod'
import { createPhoneSchema, emailSchema, formatCallingCode } from '@sahra/contract'
import { getErrorMessage, useAppSelector } from '@store'
import type { CodeRecipient } from '@store/account'
import { selectCountry } from '@store/session'
import type { FC } from 'react'
import { Controller, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

const INPUT_TYPES = { email: 'email', phone: 'tel' } as const

interface Props {
	defaultRecipient: CodeRecipient
	/** A rejection is displayed beside the field. */
	onSubmit: (recipient: CodeRecipient) => Promise<void>
}

/** Asks for the e-mail address or phone number that receives the code. */
export const RecipientForm: FC<Props> = ({ defaultRecipient, onSubmit }) => {
	const { t } = useTranslation('account')
	const country = useAppSelector(selectCountry) ?? undefined
	const { method } = defaultRecipient
	const addressSchema: z.ZodType<string, string> = method === 'email' ? emailSchema : createPhoneSchema(country)
	const { control, formState, handleSubmit, setError } = useForm({
		defaultValues: { address: defaultRecipient.address },
		resolver: zodResolver(z.object({ address: addressSchema }), { error: () => t(`${method}Invalid`) })
	})
	const submitForm = handleSubmit(({ address }) =>
		onSubmit({ method, address }).catch(error => setError('address', { message: getErrorMessage(error) }))
	)

	return (
		<>
			<Controller
				control={control}
				name='address'
				render={({ field, fieldState }) => (
					<TextField
						ref={field.ref}
						label={t(`${method}Label`)}
						value={field.value}
						error={fieldState.error?.message}
						placeholder={method === 'email' ? 'name@example.com' : country && formatCallingCode(country)}
						direction='ltr'
						inputMode={INPUT_TYPES[method]}
						autoComplete={INPUT_TYPES[method]}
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
