import { Icon, Poster, ScoreBadge, Tag, Text, Touchable } from '@components/atoms'
import { useContentWidth } from '@hooks'
import { useFormatter } from '@i18n'
import { CalendarIcon, MapPinIcon } from '@icons'
import { useAppNavigation } from '@navigation'
import { AGE_RATING_LABELS, type CinemaListing } from '@sahra/contract'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

const POSTER_WIDTH_RATIO = 0.29
const MAX_POSTER_WIDTH = 124

const CinemaLocation: FC<{ listing: CinemaListing }> = ({ listing }) => {
	const { t } = useTranslation('listings')
	const formatter = useFormatter()
	const cinema = formatter.selectText({ ar: listing.cinemaNameAr, en: listing.cinemaName })
	const city = formatter.selectText({ ar: listing.cityAr, en: listing.city })
	const otherCount = listing.cinemaCount - 1

	return (
		<View style={styles.location}>
			<Icon source={MapPinIcon} size={14} color='textMuted' />
			<Text variant='captionStrong' style={styles.flexible}>
				{otherCount > 0
					? t('cinemas.otherCinemas', { cinema, count: otherCount })
					: formatter.joinDetails([cinema, city])}
			</Text>
		</View>
	)
}

/** A film with its main cinema and that cinema's times, or with its opening date. */
export const CinemaCard: FC<{ listing: CinemaListing }> = ({ listing }) => {
	const { t } = useTranslation('listings')
	const formatter = useFormatter()
	const navigation = useAppNavigation()
	const posterWidth = Math.min(Math.round(useContentWidth() * POSTER_WIDTH_RATIO), MAX_POSTER_WIDTH)
	const { title, releaseDate } = listing
	const screeningDetails = formatter.joinDetails([
		title.runtime !== null && formatter.formatRuntime(title.runtime),
		title.ageRating !== null && formatter.selectText(AGE_RATING_LABELS[title.ageRating])
	])
	const openingLabel = releaseDate
		? t('cinemas.opensOn', { date: formatter.formatDate(releaseDate) })
		: t('cinemas.dateUnknown')

	return (
		<Touchable onPress={() => navigation.push('Title', { titleId: title.id })} style={styles.card}>
			<Poster title={title} width={posterWidth} />
			<View style={styles.content}>
				<View>
					<View style={styles.header}>
						<Text variant='bodyStrong' numberOfLines={3} style={styles.flexible}>
							{formatter.getTitleName(title)}
						</Text>
						{title.appRating !== null && <ScoreBadge score={title.appRating} />}
					</View>
					<Text variant='caption' color='textMuted'>
						{formatter.formatTitleDetails(title)}
					</Text>
					{screeningDetails !== '' && (
						<Text variant='caption' color='textMuted'>
							{screeningDetails}
						</Text>
					)}
				</View>
				<View style={styles.screenings}>
					{listing.cinemaName !== '' && <CinemaLocation listing={listing} />}
					<View style={styles.tags}>
						{listing.status === 'soon' ? (
							<Tag label={openingLabel} icon={CalendarIcon} />
						) : (
							listing.times.map(time => <Tag key={time} label={formatter.formatClockTime(time)} />)
						)}
					</View>
				</View>
			</View>
		</Touchable>
	)
}

const styles = StyleSheet.create(theme => ({
	card: {
		flexDirection: 'row',
		gap: theme.space.md,
		marginHorizontal: theme.space.lg,
		marginBottom: theme.space.md,
		padding: theme.space.md,
		borderRadius: theme.radius.sheet,
		backgroundColor: theme.colors.surface
	},
	content: { flex: 1, justifyContent: 'space-between', gap: theme.space.sm },
	header: { flexDirection: 'row', alignItems: 'center', gap: theme.space.sm },
	flexible: { flex: 1 },
	screenings: { gap: 6 },
	location: { flexDirection: 'row', alignItems: 'center', gap: theme.space.xs },
	tags: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.xs }
}))
