import { formatVideoTime, getVideoStart, parseVideoTime, type ReviewForm, setVideoStart } from '@sahra/contract'
import type { ChangeEvent, FC } from 'react'
import { useFormContext, useWatch } from 'react-hook-form'
import { z } from 'zod'
import { FieldInput } from '../../components/inputs/basicInputs'

/** `videoStart` exists only in the form: it is the typed text of a time that is stored inside `videoUrl`. */
export const videoStartSchema = z.object({
	videoStart: z
		.string()
		.refine(text => text.trim() === '' || parseVideoTime(text) !== null, {
			params: { ar: 'اكتب الوقت هكذا: 12:30', en: 'Write it like 12:30' }
		})
		.nullish()
})

export const VideoUrlInput: FC = () => {
	const { setValue } = useFormContext()
	return <FieldInput source='videoUrl' content='url' onChange={() => setValue('videoStart', null)} />
}

export const VideoStartInput: FC = () => {
	const { setValue } = useFormContext<ReviewForm>()
	const videoUrl = useWatch<ReviewForm, 'videoUrl'>({ name: 'videoUrl' }) ?? ''
	const startSeconds = getVideoStart(videoUrl)
	const storedText = startSeconds === null ? '' : formatVideoTime(startSeconds)

	const handleChange = ({ target }: ChangeEvent<HTMLInputElement>): void =>
		setValue('videoUrl', setVideoStart(videoUrl, parseVideoTime(target.value)), { shouldDirty: true })

	return (
		<FieldInput
			source='videoStart'
			content='code'
			placeholder='0:00'
			readOnly={!videoUrl}
			format={(typedText: string | null | undefined) => typedText ?? storedText}
			onChange={handleChange}
		/>
	)
}
