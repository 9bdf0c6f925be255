import { Button, Card, Stack, Typography } from '@mui/material'
import { type EmailSignIn, emailSignInSchema } from '@sahra/contract'
import { useMutation } from '@tanstack/react-query'
import type { FC } from 'react'
import { Form, useLogin, useTranslate } from 'react-admin'
import { requestSignInCode } from '../api/authProvider'
import { FieldInput } from '../components/inputs/basicInputs'
import { useSchemaResolver } from '../components/records/useSchemaResolver'
import { ErrorAlert } from '../components/RequestStatus'
import { Brand } from '../layout/Brand'
import { PreferenceButtons } from '../layout/PreferenceButtons'
import { NIGHT_GRADIENT } from '../theme/colors'

export const SignInPage: FC = () => {
	const translate = useTranslate()
	const login = useLogin()
	const codeRequest = useMutation({ mutationFn: ({ email }: EmailSignIn) => requestSignInCode(email) })
	const signIn = useMutation({ mutationFn: (values: EmailSignIn) => login(values) })
	const codeRecipient = codeRequest.isSuccess ? codeRequest.variables.email : null
	const currentRequest = codeRecipient ? signIn : codeRequest

	const restartSignIn = (): void => {
		codeRequest.reset()
		signIn.reset()
	}

	return (
		<Stack
			component='main'
			minHeight='100vh'
			alignItems='center'
			justifyContent='center'
			padding={2}
			sx={{ background: NIGHT_GRADIENT }}>
			<Card sx={{ width: '100%', maxWidth: 400, padding: 4, paddingBottom: 2 }}>
				<Form
					key={codeRecipient}
					resolver={useSchemaResolver(emailSignInSchema)}
					defaultValues={codeRecipient ? { email: codeRecipient, code: '' } : { email: '' }}
					onSubmit={(values: unknown) => currentRequest.mutate(emailSignInSchema.parse(values))}
					disableInvalidFormNotification
					noValidate>
					<Stack gap={1.5}>
						<Brand component='h1' />
						<Typography color='textSecondary' marginBlock={1}>
							{translate(codeRecipient ? 'signIn.codeSent' : 'signIn.intro')} <bdi>{codeRecipient}</bdi>
						</Typography>
						{codeRecipient ? (
							<FieldInput source='code' content='number' autoFocus />
						) : (
							<FieldInput source='email' content='email' autoFocus />
						)}
						<ErrorAlert error={currentRequest.error} />
						<Button type='submit' variant='contained' loading={currentRequest.isPending}>
							{translate(codeRecipient ? 'ra.auth.sign_in' : 'signIn.sendCode')}
						</Button>
						{codeRecipient && <Button onClick={restartSignIn}>{translate('signIn.restart')}</Button>}
						<Stack direction='row'>
							<PreferenceButtons />
						</Stack>
					</Stack>
				</Form>
			</Card>
		</Stack>
	)
}
