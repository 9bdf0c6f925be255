import { Button, Text } from '@components/atoms'
import { Screen, ScrollContent } from '@components/molecules'
import { CodeForm, LegalLinks, OtherSignInMethods, RecipientForm, SignInHeader } from '@components/organisms/account'
import { LEFT_TO_RIGHT_MARK } from '@i18n'
import { usePreventRemove } from '@react-navigation/native'
import { useAppDispatch } from '@store'
import { type CodeRecipient, sendSignInCode, signInWithCode } from '@store/account'
import { type FC, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

export const SignInScreen: FC = () => {
	const { t } = useTranslation('account')
	const dispatch = useAppDispatch()
	const [recipient, setRecipient] = useState<CodeRecipient>({ method: 'email', address: '' })
	const [isCodeSent, setIsCodeSent] = useState(false)

	const editRecipient = (): void => setIsCodeSent(false)
	const sendCode = async (newRecipient: CodeRecipient): Promise<void> => {
		await dispatch(sendSignInCode(newRecipient))
		setRecipient(newRecipient)
		setIsCodeSent(true)
	}
	usePreventRemove(isCodeSent, editRecipient)

	return (
		<Screen>
			{isCodeSent ? (
				<ScrollContent isNarrow>
					<SignInHeader title={t('codeTitle')} message={t('codeMessage')}>
						<Text variant='bodyStrong' align='center'>
							{LEFT_TO_RIGHT_MARK + recipient.address}
						</Text>
					</SignInHeader>
					<CodeForm onSubmit={code => dispatch(signInWithCode(recipient, code))} onResend={() => sendCode(recipient)} />
					<Button
						label={t(recipient.method === 'email' ? 'changeEmail' : 'changePhone')}
						variant='text'
						onPress={editRecipient}
					/>
				</ScrollContent>
			) : (
				<ScrollContent isNarrow>
					<SignInHeader title={t('signInTitle')} message={t('signInMessage')} />
					<RecipientForm key={recipient.method} defaultRecipient={recipient} onSubmit={sendCode} />
					<OtherSignInMethods
						currentMethod={recipient.method}
						onSelectMethod={method => setRecipient({ method, address: '' })}
					/>
					<View style={styles.consent}>
						<Text variant='caption' color='textMuted' align='center'>
							{t('consent')}
						</Text>
						<LegalLinks />
					</View>
				</ScrollContent>
			)}
		</Screen>
	)
}

const styles = StyleSheet.create({ consent: { marginTop: 'auto' } })
