import { TextField } from '@mui/material'
import { formatVideoTime, getVideoStart, parseVideoTime, type ReviewForm, setVideoStart } from '@sahra/contract'
import { type FC, type KeyboardEvent, useState } from 'react'
import { useTranslate } from 'react-admin'
import { useFormContext, useWatch } from 'react-hook-form'

/** Reads and writes the start parameter of the form's `videoUrl`. The time has no field of its own. */
export const VideoStartInput: FC = () => {
	const translate = useTranslate()
	const { setValue } = useFormContext<ReviewForm>()
	const videoUrl = useWatch<ReviewForm, 'videoUrl'>({ name: 'videoUrl' }) ?? ''
	// The typed text applies until the link is changed through its own input.
	const [typedTime, setTypedTime] = useState({ videoUrl: '', text: '' })

	const startSeconds = getVideoStart(videoUrl)
	const storedText = startSeconds === null ? '' : formatVideoTime(startSeconds)
	const text = typedTime.videoUrl === videoUrl ? typedTime.text : storedText
	const isInvalid = text.trim() !== '' && parseVideoTime(text) === null

	const changeText = (newText: string): void => {
		const newUrl = setVideoStart(videoUrl, parseVideoTime(newText))
		setTypedTime({ videoUrl: newUrl, text: newText })
		setValue('videoUrl', newUrl, { shouldDirty: true })
	}

	const preventInvalidSubmit = (event: KeyboardEvent): void => {
		if (!isInvalid || event.key !== 'Enter') return
		event.preventDefault()
		event.stopPropagation()
	}

	return (
		<TextField
			label={translate('fields.videoStart')}
			placeholder='0:00'
			disabled={!videoUrl}
			value={text}
			onChange={event => changeText(event.target.value)}
			onKeyDown={preventInvalidSubmit}
			error={isInvalid}
			helperText={isInvalid ? translate('review.invalidTime') : ' '}
			slotProps={{ htmlInput: { dir: 'ltr', autoComplete: 'off' } }}
		/>
	)
}
