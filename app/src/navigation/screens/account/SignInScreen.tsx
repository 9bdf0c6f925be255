import { Button, Text } from '@components/atoms'
import { Screen, ScrollContent } from '@components/molecules'
import { CodeForm, EmailForm, SignInHeader } from '@components/organisms/account'
import { useAppDispatch, useAppSelector } from '@store'
import {
	completeSignIn,
	selectCountry,
	selectLanguage,
	useSendEmailCodeMutation,
	useVerifyEmailCodeMutation
} from '@store/session'
import { type FC, useState } from 'react'
import { useTranslation } from 'react-i18next'

export const SignInScreen: FC = () => {
	const { t } = useTranslation('account')
	const dispatch = useAppDispatch()
	const language = useAppSelector(selectLanguage)
	const country = useAppSelector(selectCountry) ?? undefined
	const [sendEmailCode] = useSendEmailCodeMutation()
	const [verifyEmailCode] = useVerifyEmailCodeMutation()
	const [email, setEmail] = useState('')
	const [isCodeSent, setIsCodeSent] = useState(false)

	const sendCode = async (values: { email: string }): Promise<void> => {
		await sendEmailCode({ ...values, language }).unwrap()
		setEmail(values.email)
		setIsCodeSent(true)
	}
	const verifyCode = async (code: string): Promise<void> =>
		dispatch(completeSignIn(await verifyEmailCode({ email, code, language, country }).unwrap()))

	return (
		<Screen>
			<ScrollContent isNarrow>
				{isCodeSent ? (
					<>
						<SignInHeader title={t('codeTitle')} message={t('codeMessage')}>
							<Text variant='bodyStrong' align='center'>
								{email}
							</Text>
						</SignInHeader>
						<CodeForm onSubmit={verifyCode} onResend={() => sendCode({ email })} />
						<Button label={t('changeEmail')} variant='text' onPress={() => setIsCodeSent(false)} />
					</>
				) : (
					<>
						<SignInHeader title={t('signInTitle')} message={t('signInMessage')} />
						<EmailForm defaultEmail={email} onSubmit={sendCode} />
					</>
				)}
			</ScrollContent>
		</Screen>
	)
}
