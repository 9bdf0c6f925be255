import { Button } from '@components/atoms'
import { Banner, ScrollContent, Section } from '@components/molecules'
import { zodResolver } from '@hookform/resolvers/zod'
import { BadgeCheckIcon, ClockIcon, InfoIcon } from '@icons'
import { useAppNavigation } from '@navigation'
import {
	type ExpertProfile,
	type ExpertProfileInput,
	expertProfileInputSchema,
	MAX_DISPLAY_NAME_LENGTH,
	MAX_EXPERT_BIO_LENGTH,
	MAX_VERIFICATION_MESSAGE_LENGTH,
	verificationRequestSchema
} from '@sahra/contract'
import { getErrorMessage, useAppDispatch } from '@store'
import { useRequestVerificationMutation, useUpdateExpertProfileMutation } from '@store/experts'
import { refreshUser } from '@store/session'
import { toastShown } from '@store/ui'
import type { FC } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { DiscardGuard } from './DiscardGuard'
import { FormTextField } from './FormTextField'

const STATUS_ICONS = { none: InfoIcon, pending: ClockIcon, declined: InfoIcon, verified: BadgeCheckIcon }

export const ExpertSettingsForm: FC<{ profile: ExpertProfile }> = ({ profile }) => {
	const { t } = useTranslation(['experts', 'common'])
	const dispatch = useAppDispatch()
	const navigation = useAppNavigation()
	const { criticId, displayName, bio, verificationStatus } = profile
	const [updateProfile, profileMutation] = useUpdateExpertProfileMutation()
	const [requestVerification, requestMutation] = useRequestVerificationMutation()
	const profileForm = useForm({ resolver: zodResolver(expertProfileInputSchema), defaultValues: { displayName, bio } })
	const requestForm = useForm({
		resolver: zodResolver(verificationRequestSchema),
		defaultValues: { message: '', linkUrl: '' }
	})
	const isProfileDirty = profileForm.formState.isDirty
	const isRequestDirty = requestForm.formState.isDirty
	const canRequest = verificationStatus === 'none' || verificationStatus === 'declined'

	/** Returns whether the profile was saved. */
	const saveProfile = async (input: ExpertProfileInput): Promise<boolean> => {
		const result = await updateProfile(input)
		if (result.error) return false
		profileForm.reset(input)
		dispatch(toastShown({ message: t('profile.saved') }))
		await dispatch(refreshUser())
		return true
	}

	// Editors review the profile with the request, so an edited or missing profile is saved first.
	const submitRequest = requestForm.handleSubmit(async request => {
		if (!(await profileForm.trigger(undefined, { shouldFocus: true }))) return
		if (isProfileDirty && !(await saveProfile(profileForm.getValues()))) return
		const result = await requestVerification(request)
		if (!result.error) requestForm.reset()
	})

	const profileLink = criticId !== null && (
		<Button
			label={t('profile.view')}
			variant='text'
			isCompact
			onPress={() => navigation.push('Critic', { criticId })}
		/>
	)

	return (
		<ScrollContent isNarrow>
			<Section title={t('profile.title')} accessory={profileLink}>
				<FormTextField
					control={profileForm.control}
					name='displayName'
					label={t('name')}
					invalidMessage={t('nameRequired')}
					maxLength={MAX_DISPLAY_NAME_LENGTH}
					autoComplete='name'
				/>
				<FormTextField
					control={profileForm.control}
					name='bio'
					label={t('profile.bio')}
					characterLimit={MAX_EXPERT_BIO_LENGTH}
				/>
				{profileMutation.error && <Banner isError message={getErrorMessage(profileMutation.error)} />}
				{isProfileDirty && (
					<Button
						label={t('common:save')}
						isLoading={profileMutation.isLoading}
						onPress={profileForm.handleSubmit(saveProfile)}
					/>
				)}
			</Section>
			<Section title={t('verification.title')}>
				<Banner icon={STATUS_ICONS[verificationStatus]} message={t(`verification.${verificationStatus}`)} />
				{canRequest && (
					<>
						<FormTextField
							control={requestForm.control}
							name='message'
							label={t('verification.message')}
							placeholder={t('verification.messagePlaceholder')}
							invalidMessage={t('verification.messageRequired')}
							characterLimit={MAX_VERIFICATION_MESSAGE_LENGTH}
						/>
						<FormTextField
							control={requestForm.control}
							name='linkUrl'
							label={t('verification.link')}
							placeholder='https://'
							invalidMessage={t('verification.linkInvalid')}
							direction='ltr'
							inputMode='url'
							autoCapitalize='none'
							autoCorrect={false}
						/>
						{requestMutation.error && <Banner isError message={getErrorMessage(requestMutation.error)} />}
						<Button
							label={t('verification.submit')}
							isLoading={requestForm.formState.isSubmitting}
							onPress={submitRequest}
						/>
					</>
				)}
			</Section>
			<DiscardGuard hasUnsavedChanges={isProfileDirty || (canRequest && isRequestDirty)} />
		</ScrollContent>
	)
}
