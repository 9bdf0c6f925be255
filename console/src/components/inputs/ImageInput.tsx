import { Stack, Typography } from '@mui/material'
import { type ImageKind, isWebUrl, MAX_IMAGE_BYTES, type UploadedImage } from '@sahra/contract'
import { useMutation } from '@tanstack/react-query'
import type { FC } from 'react'
import { useTranslate } from 'react-admin'
import { useFormContext, useWatch } from 'react-hook-form'
import { uploadFile } from '../../api/httpClient'
import { FileButton } from '../buttons'
import { Thumbnail } from '../fields/summaries'
import { ErrorAlert } from '../RequestStatus'
import { FieldInput } from './basicInputs'

/** An image URL that is typed, or produced by an upload. */
export const ImageInput: FC<{ source: string; kind: ImageKind }> = ({ source, kind }) => {
	const translate = useTranslate()
	const { setValue } = useFormContext()
	const imageUrl = useWatch<Record<string, string | null>>({ name: source })
	const upload = useMutation({
		mutationFn: (file: File) => uploadFile<UploadedImage>(`images/${kind}`, file, MAX_IMAGE_BYTES),
		onSuccess: ({ url }) => setValue(source, url, { shouldDirty: true })
	})
	return (
		<Stack direction={{ sm: 'row' }} alignItems='start' gap={3}>
			<Thumbnail kind={kind} url={imageUrl && isWebUrl(imageUrl) ? imageUrl : null} width={104} />
			<Stack gap={1.5} width='100%'>
				<Stack direction='row' alignItems='center' flexWrap='wrap' gap={1.5}>
					<FileButton
						label='form.uploadImage'
						accept='image/jpeg,image/png,image/webp'
						isLoading={upload.isPending}
						onSelect={upload.mutate}
					/>
					<Typography variant='caption' color='textSecondary'>
						{translate('form.imageLimits')}
					</Typography>
				</Stack>
				<ErrorAlert error={upload.error} />
				<FieldInput source={source} content='url' />
			</Stack>
		</Stack>
	)
}
