import { Button } from '@mui/material'
import { type ReviewForm, reviewFormSchema, type ReviewRecord, setVideoStart } from '@sahra/contract'
import { type FC, useState } from 'react'
import { useNotify, useSaveContext, useTranslate } from 'react-admin'
import { useFormContext } from 'react-hook-form'
import { RecordCreatePage, RecordEditPage } from '../../components/records/RecordPages'
import { ShortcutHint } from '../../components/ShortcutHint'
import { useShortcut } from '../../components/useShortcut'
import { ReviewInputs } from './ReviewInputs'
import { videoStartSchema } from './VideoInputs'

const reviewInputsSchema = reviewFormSchema.safeExtend(videoStartSchema.shape)

const EMPTY_REVIEW = {
	criticId: '',
	videoUrl: '',
	titleId: '',
	score: '',
	oneLinerAr: '',
	oneLinerEn: '',
	status: 'published'
}

const isSaveAndAddShortcut = (event: KeyboardEvent): boolean =>
	event.key === 'Enter' && (event.ctrlKey || event.metaKey)

/** The start time belongs to the saved review, so it is not carried over. */
const getVideoValues = ({ criticId, videoUrl, status }: ReviewRecord): Partial<ReviewForm> => ({
	criticId,
	videoUrl: setVideoStart(videoUrl ?? '', null),
	status
})

const SaveAndAddButton: FC<{ onSaved: (review: ReviewRecord) => void }> = ({ onSaved }) => {
	const translate = useTranslate()
	const { save, saving: isSaving } = useSaveContext()
	const { handleSubmit } = useFormContext()
	const submitForm = handleSubmit(values => save?.(values, { onSuccess: onSaved }))
	const saveAndAdd = (): void => {
		if (!isSaving) void submitForm()
	}
	useShortcut(isSaveAndAddShortcut, saveAndAdd)
	return (
		<Button variant='contained' color='secondary' aria-keyshortcuts='Control+Enter' onClick={saveAndAdd}>
			{translate('review.saveAndAdd')}
			<ShortcutHint keys='Ctrl Enter' />
		</Button>
	)
}

export const ReviewCreate: FC = () => {
	const notify = useNotify()
	const [savedReview, setSavedReview] = useState<ReviewRecord | null>(null)
	const handleSaved = (review: ReviewRecord): void => {
		notify('ra.notification.created')
		setSavedReview(review)
	}
	return (
		<RecordCreatePage
			key={savedReview?.id}
			schema={reviewInputsSchema}
			defaultValues={{ ...EMPTY_REVIEW, ...(savedReview && getVideoValues(savedReview)) }}
			buttons={<SaveAndAddButton onSaved={handleSaved} />}>
			<ReviewInputs focusedField={savedReview ? 'titleId' : 'criticId'} />
		</RecordCreatePage>
	)
}

export const ReviewEdit: FC = () => (
	<RecordEditPage schema={reviewInputsSchema}>
		<ReviewInputs />
	</RecordEditPage>
)
