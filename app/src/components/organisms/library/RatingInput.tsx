import { Touchable } from '@components/atoms'
import { MAX_STARS } from '@sahra/contract'
import { clamp, range } from 'es-toolkit/math'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Stars } from './Stars'

interface Props {
	rating: number | null
	starSize: number
	onChange: (rating: number | null) => void
}

/** Repeated presses of one star cycle through whole, half and no rating, which keeps each target a full star wide. */
const getNextRating = (rating: number | null, starNumber: number): number | null => {
	if (rating === starNumber) return starNumber - 0.5
	return rating === starNumber - 0.5 ? null : starNumber
}

export const RatingInput: FC<Props> = ({ rating, starSize, onChange }) => {
	const { t } = useTranslation('library')
	return (
		<View style={styles.row}>
			{range(MAX_STARS).map(index => {
				const nextRating = getNextRating(rating, index + 1)
				return (
					<Touchable
						key={index}
						aria-label={nextRating === null ? t('removeFrom.rating') : t('rateStars', { rating: nextRating })}
						onPress={() => onChange(nextRating)}
						style={styles.star}>
						<Stars value={clamp((rating ?? 0) - index, 0, 1)} size={starSize} starCount={1} />
					</Touchable>
				)
			})}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	row: { flexDirection: 'row', justifyContent: 'center' },
	star: { alignItems: 'center', justifyContent: 'center', padding: theme.space.xs }
}))
