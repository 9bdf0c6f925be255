import { Card, ProgressBar, Text } from '@components/atoms'
import type { ImportJob } from '@sahra/contract'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

/** The part of the bar that is filled while the files upload, before the server reports any progress. */
const UPLOAD_FRACTION = 0.05

/** `job` is null during the upload. */
export const ImportProgress: FC<{ job: ImportJob | null }> = ({ job }) => {
	const { t } = useTranslation('letterboxd')
	return (
		<Card>
			<Text role='heading' variant='heading' aria-live='polite'>
				{t(`states.${job?.state ?? 'uploading'}`)}
			</Text>
			<ProgressBar fraction={Math.max(UPLOAD_FRACTION, job?.progress ?? 0)} label={t('progressLabel')} />
			<Text variant='bodySmall' color='textMuted'>
				{t('progressMessage')}
			</Text>
		</Card>
	)
}
