import { Button, Text } from '@components/atoms'
import { Banner, Screen, ScrollContent } from '@components/molecules'
import { WifiOffIcon } from '@icons'
import { type JourneyFilters, type Mood, TIER_REQUIRED } from '@sahra/contract'
import { getErrorMessage, isApiFailure, useAppSelector } from '@store'
import { useStartJourneyMutation } from '@store/journey'
import { selectIsOnline } from '@store/network'
import { type FC, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { v4 as createUuid } from 'uuid'
import { JourneyFilterChips } from './JourneyFilterChips'
import { MoodGrid } from './MoodGrid'

export const MoodStep: FC<{ initialMood?: Mood }> = ({ initialMood }) => {
	const { t } = useTranslation('tonight')
	const isOnline = useAppSelector(selectIsOnline)
	const [mood, setMood] = useState(initialMood)
	const [filters, setFilters] = useState<JourneyFilters>({})
	// One id per visit to this step, so a retry or a double tap costs one run.
	const [runId] = useState(() => createUuid())
	const [startJourney, { error, isLoading }] = useStartJourneyMutation()
	// The upgrade sheet explains this failure, and a banner would outlast the upgrade.
	const isTierFailure = isApiFailure(error) && error.code === TIER_REQUIRED

	const footer = (
		<>
			{!isOnline && <Banner isError icon={WifiOffIcon} message={t('offline')} />}
			{isOnline && error && !isTierFailure && <Banner isError message={getErrorMessage(error)} />}
			<Button
				label={t('begin')}
				variant='tonight'
				disabled={!mood || !isOnline}
				isLoading={isLoading}
				onPress={() => mood && startJourney({ id: runId, mood, ...filters })}
			/>
		</>
	)

	return (
		<Screen title={t('title')} footer={footer}>
			<ScrollContent>
				<Text role='heading' variant='display'>
					{t('moodQuestion')}
				</Text>
				<MoodGrid selectedMood={mood} onSelect={setMood} />
				<JourneyFilterChips filters={filters} onChange={setFilters} />
			</ScrollContent>
		</Screen>
	)
}
