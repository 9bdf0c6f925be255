import { Button, Spinner, Text } from '@components/atoms'
import { Banner } from '@components/molecules'
import { MailIcon, SmartphoneIcon } from '@icons'
import { useServices } from '@services'
import { getErrorMessage, useAppDispatch } from '@store'
import { type CodeMethod, signInWithApple, useGetSignInMethodsQuery } from '@store/account'
import { type FC, useState, useTransition } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

interface Props {
	currentMethod: CodeMethod
	onSelectMethod: (method: CodeMethod) => void
}

/** Offers only the methods that both the server and the device support. */
export const OtherSignInMethods: FC<Props> = ({ currentMethod, onSelectMethod }) => {
	const { t } = useTranslation('account')
	const dispatch = useAppDispatch()
	const { appleSignIn } = useServices()
	const { data: methods } = useGetSignInMethodsQuery(undefined, { refetchOnFocus: true })
	const [appleError, setAppleError] = useState<string>()
	const [isSigningIn, startSignIn] = useTransition()
	const hasApple = methods?.apple && appleSignIn.isSupported
	if (!hasApple && !methods?.phone) return null

	const continueWithApple = (): void => {
		setAppleError(undefined)
		startSignIn(() => dispatch(signInWithApple()).catch(error => setAppleError(getErrorMessage(error))))
	}

	return (
		<View style={styles.methods}>
			<View style={styles.divider}>
				<View style={styles.line} />
				<Text variant='bodySmall' color='textMuted'>
					{t('or')}
				</Text>
				<View style={styles.line} />
			</View>
			{appleError !== undefined && <Banner message={appleError} isError />}
			{hasApple && (
				<View style={styles.appleButton}>
					{isSigningIn ? <Spinner /> : <appleSignIn.Button onPress={continueWithApple} />}
				</View>
			)}
			{currentMethod === 'phone' && (
				<Button label={t('useEmail')} icon={MailIcon} variant='secondary' onPress={() => onSelectMethod('email')} />
			)}
			{currentMethod === 'email' && methods.phone && (
				<Button
					label={t('usePhone')}
					icon={SmartphoneIcon}
					variant='secondary'
					onPress={() => onSelectMethod('phone')}
				/>
			)}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	methods: { gap: theme.space.md },
	divider: { flexDirection: 'row', alignItems: 'center', gap: theme.space.md },
	line: { flex: 1, height: 1, backgroundColor: theme.colors.border },
	appleButton: { minHeight: 52, justifyContent: 'center' }
}))
