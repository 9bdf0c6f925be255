import { Button, Poster, Text } from '@components/atoms'
import { Banner, ScrollContent } from '@components/molecules'
import { zodResolver } from '@hookform/resolvers/zod'
import { useFormatter } from '@i18n'
import { useAppNavigation } from '@navigation'
import { expertScoreInputSchema, MAX_COMMENT_LENGTH, MAX_DISPLAY_NAME_LENGTH, type TitleDetail } from '@sahra/contract'
import { getErrorMessage, useAppDispatch, useAppSelector } from '@store'
import { useSaveExpertScoreMutation } from '@store/experts'
import { refreshUser, selectUser } from '@store/session'
import { toastShown } from '@store/ui'
import { type FC, useEffect } from 'react'
import { Controller, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { DiscardGuard } from './DiscardGuard'
import { FormTextField } from './FormTextField'
import { ScoreControl } from './ScoreControl'

export const ExpertScoreForm: FC<{ title: TitleDetail }> = ({ title }) => {
	const { t } = useTranslation('experts')
	const formatter = useFormatter()
	const dispatch = useAppDispatch()
	const navigation = useAppNavigation()
	const user = useAppSelector(selectUser)
	const [saveScore, { error, isLoading, isSuccess }] = useSaveExpertScoreMutation()
	const ownScore = title.expertScores.find(review => review.expertScore?.isOwn)
	const { control, formState, handleSubmit } = useForm({
		resolver: zodResolver(expertScoreInputSchema),
		defaultValues: {
			titleId: title.id,
			score: ownScore?.score,
			comment: ownScore?.expertScore?.comment ?? '',
			displayName: user?.displayName === '' ? '' : undefined
		}
	})

	// Leaving in an effect lets DiscardGuard render without `hasUnsavedChanges` first.
	useEffect(() => {
		if (isSuccess) navigation.goBack()
	}, [isSuccess, navigation])

	const submitForm = handleSubmit(async input => {
		const result = await saveScore(input)
		if (result.error) return
		dispatch(toastShown({ message: t('score.saved') }))
		if (input.displayName) await dispatch(refreshUser())
	})

	return (
		<ScrollContent isNarrow>
			<View style={styles.title}>
				<Poster title={title} width={44} />
				<View style={styles.titleTexts}>
					<Text variant='heading'>{formatter.getTitleName(title)}</Text>
					<Text variant='caption' color='textMuted'>
						{formatter.formatTitleDetails(title)}
					</Text>
				</View>
			</View>
			<Controller
				control={control}
				name='score'
				render={({ field, fieldState }) => (
					<ScoreControl score={field.value ?? null} isInvalid={fieldState.invalid} onChange={field.onChange} />
				)}
			/>
			<FormTextField
				control={control}
				name='comment'
				label={t('score.comment')}
				placeholder={t('score.commentPlaceholder')}
				characterLimit={MAX_COMMENT_LENGTH}
			/>
			{formState.defaultValues?.displayName === '' && (
				<FormTextField
					control={control}
					name='displayName'
					label={t('name')}
					invalidMessage={t('nameRequired')}
					maxLength={MAX_DISPLAY_NAME_LENGTH}
					autoComplete='name'
				/>
			)}
			<View style={styles.footer}>
				{!user?.expertVerified && <Banner message={t('score.unverified')} />}
				{error && <Banner isError message={getErrorMessage(error)} />}
				<Button label={t('score.submit')} isLoading={isLoading} onPress={submitForm} />
			</View>
			<DiscardGuard hasUnsavedChanges={formState.isDirty && !isSuccess} />
		</ScrollContent>
	)
}

const styles = StyleSheet.create(theme => ({
	title: { flexDirection: 'row', alignItems: 'center', gap: theme.space.md },
	titleTexts: { flex: 1 },
	footer: { flexGrow: 1, justifyContent: 'flex-end', gap: theme.space.md }
}))
