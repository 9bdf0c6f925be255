import { Button, Text, TextField } from '@components/atoms'
import { zodResolver } from '@hookform/resolvers/zod'
import { useCountdown } from '@hooks/useCountdown'
import { normalizeDigits, SIGN_IN_CODE_LENGTH, signInCodeSchema } from '@sahra/contract'
import { getErrorMessage, useAppDispatch } from '@store'
import { toastShown } from '@store/ui'
import { FONTS } from '@theme'
import { type FC, useTransition } from 'react'
import { Controller, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { z } from 'zod'

const RESEND_DELAY_SECONDS = 30

const formSchema = z.object({ code: signInCodeSchema })

/** Accepts a pasted code with spaces, or the whole pasted message. */
const extractCode = (text: string): string => normalizeDigits(text).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH)

/** A rejection of either callback is displayed beside the field. */
interface Props {
	onSubmit: (code: string) => Promise<void>
	onResend: () => Promise<void>
}

export const CodeForm: FC<Props> = ({ onSubmit, onResend }) => {
	const { t } = useTranslation('account')
	const dispatch = useAppDispatch()
	const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS)
	const [isResending, startResending] = useTransition()
	const { control, formState, handleSubmit, reset, setError } = useForm({
		defaultValues: { code: '' },
		resolver: zodResolver(formSchema, { error: () => t('codeInvalid') }),
		reValidateMode: 'onSubmit'
	})

	const showError = (error: unknown): void => setError('code', { message: getErrorMessage(error) })
	const submitForm = handleSubmit(({ code }) => onSubmit(code).catch(showError))
	const resendCode = async (): Promise<void> => {
		await onResend()
		reset()
		restartCountdown()
		dispatch(toastShown({ message: t('codeResent') }))
	}

	return (
		<>
			<Controller
				control={control}
				name='code'
				render={({ field, fieldState }) => (
					<TextField
						ref={field.ref}
						label={t('codeLabel')}
						value={field.value}
						error={fieldState.error?.message}
						direction='ltr'
						inputMode='numeric'
						autoComplete='one-time-code'
						autoFocus
						onChangeText={text => {
							const code = extractCode(text)
							if (code === field.value) return
							field.onChange(code)
							if (code.length === SIGN_IN_CODE_LENGTH) void submitForm()
						}}
						style={styles.code}
					/>
				)}
			/>
			<Button label={t('signIn')} isLoading={formState.isSubmitting} onPress={submitForm} />
			<View style={styles.resend}>
				{remainingSeconds > 0 ? (
					<Text color='textMuted' align='center'>
						{t('resendCodeIn', { seconds: remainingSeconds })}
					</Text>
				) : (
					<Button
						label={t('resendCode')}
						variant='secondary'
						isLoading={isResending}
						onPress={() => startResending(() => resendCode().catch(showError))}
					/>
				)}
			</View>
		</>
	)
}

const styles = StyleSheet.create({
	code: { minHeight: 60, fontFamily: FONTS.semiBold, fontSize: 26, letterSpacing: 8, textAlign: 'center' },
	resend: { minHeight: 52, justifyContent: 'center' }
})
