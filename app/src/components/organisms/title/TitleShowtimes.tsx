import { Button, Card, Chip, Tag, Text } from '@components/atoms'
import { Section } from '@components/molecules'
import { useOpenLink } from '@hooks'
import { useFormatter } from '@i18n'
import { TicketIcon } from '@icons'
import type { Showtime } from '@sahra/contract'
import { uniq } from 'es-toolkit/array'
import { type FC, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

const ShowtimeCard: FC<{ showtime: Showtime; city: string }> = ({ showtime, city }) => {
	const { t } = useTranslation('title')
	const formatter = useFormatter()
	const openLink = useOpenLink()
	const isUpcoming = showtime.status === 'soon'
	const cinema = formatter.selectText({ ar: showtime.cinemaNameAr, en: showtime.cinemaName })
	const details = formatter.joinDetails([
		city,
		isUpcoming && showtime.releaseDate !== null && t('opensOn', { date: formatter.formatDate(showtime.releaseDate) })
	])

	return (
		<Card>
			<View style={styles.header}>
				<View style={styles.texts}>
					<Text variant='bodyStrong'>{cinema || t(isUpcoming ? 'comingSoon' : 'cinemas')}</Text>
					{details !== '' && (
						<Text variant='caption' color='textMuted'>
							{details}
						</Text>
					)}
				</View>
				{showtime.bookingUrl !== null && (
					<Button
						label={t('book')}
						aria-label={t('bookAt', { cinema })}
						icon={TicketIcon}
						isCompact
						onPress={() => openLink(showtime.bookingUrl)}
					/>
				)}
			</View>
			{showtime.times.length > 0 && (
				<View style={styles.times}>
					{showtime.times.map(time => (
						<Tag key={time} label={formatter.formatClockTime(time)} />
					))}
				</View>
			)}
		</Card>
	)
}

export const TitleShowtimes: FC<{ showtimes: Showtime[] }> = ({ showtimes }) => {
	const { t } = useTranslation('title')
	const formatter = useFormatter()
	const [selectedCityIndex, setSelectedCityIndex] = useState(0)
	if (showtimes.length === 0) return null

	const getCity = (showtime: Showtime): string => formatter.selectText({ ar: showtime.cityAr, en: showtime.city })
	const cities = uniq(showtimes.map(getCity)).filter(Boolean)
	const selectedCity = cities.at(selectedCityIndex) ?? cities.at(0)

	return (
		<Section title={t('cinemas')}>
			{cities.length > 1 && (
				<View style={styles.cities}>
					{cities.map((city, index) => (
						<Chip
							key={city}
							label={city}
							isSelected={city === selectedCity}
							onPress={() => setSelectedCityIndex(index)}
						/>
					))}
				</View>
			)}
			{showtimes
				.filter(showtime => ['', selectedCity].includes(getCity(showtime)))
				.map((showtime, index) => (
					<ShowtimeCard key={index} showtime={showtime} city={getCity(showtime)} />
				))}
		</Section>
	)
}

const styles = StyleSheet.create(theme => ({
	cities: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.space.sm },
	header: { flexDirection: 'row', alignItems: 'center', gap: theme.space.md },
	texts: { flex: 1 },
	times: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 }
}))
