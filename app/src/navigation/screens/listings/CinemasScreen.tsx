import { Button } from '@components/atoms'
import { CardsSkeleton, EmptyState, QueryContent, Screen, TabStrip, VerticalList } from '@components/molecules'
import { CinemaCard, FilterChips } from '@components/organisms/listings'
import { useCachedQuery, usePagedQuery } from '@hooks'
import { useFormatter } from '@i18n'
import { MapPinIcon, TicketIcon } from '@icons'
import { type ScreenProps, useAppNavigation } from '@navigation'
import { cinemasPageSchema, COUNTRY_LABELS, SHOWTIME_STATUSES, type ShowtimeStatus } from '@sahra/contract'
import { useAppSelector } from '@store'
import { useListCinemasInfiniteQuery } from '@store/listings'
import { selectCountry } from '@store/session'
import { type FC, useState } from 'react'
import { useTranslation } from 'react-i18next'

const CinemaListings: FC = () => {
	const { t } = useTranslation('listings')
	const formatter = useFormatter()
	const navigation = useAppNavigation()
	const [status, setStatus] = useState<ShowtimeStatus>('now')
	const [city, setCity] = useState<string>()
	const cacheName = `cinemas:${status}:${city ?? ''}`
	const listings = usePagedQuery(useListCinemasInfiniteQuery({ status, city }, { refetchOnFocus: true }))
	const query = useCachedQuery(cacheName, cinemasPageSchema, listings)

	const emptyState = (
		<EmptyState
			icon={TicketIcon}
			title={t(`cinemas.emptyTitles.${status}`)}
			message={t(city ? 'cinemas.emptyCityMessage' : 'cinemas.emptyMessage')}
			action={
				city
					? { label: t('cinemas.showAllCities'), onPress: () => setCity(undefined) }
					: { label: t('cinemas.openWhatsNew'), onPress: () => navigation.navigate('WhatsNew') }
			}
		/>
	)

	return (
		<>
			<TabStrip
				tabs={SHOWTIME_STATUSES.map(key => ({ key, label: t(`cinemas.statuses.${key}`) }))}
				selectedKey={status}
				onSelect={setStatus}
			/>
			<FilterChips
				options={query.currentData?.cities}
				getKey={option => option.city}
				getLabel={option => formatter.selectText({ ar: option.cityAr, en: option.city })}
				allLabel={t('cinemas.allCities')}
				selectedKey={city}
				onSelect={setCity}
			/>
			<QueryContent query={query} skeleton={<CardsSkeleton />}>
				{firstPage => (
					<VerticalList
						key={cacheName}
						data={listings.items ?? firstPage.items}
						keyExtractor={listing => listing.titleId}
						renderItem={({ item }) => <CinemaCard listing={item} />}
						ListEmptyComponent={emptyState}
						onRefresh={listings.refetch}
						onEndReached={listings.loadMore}
						isLoadingMore={listings.isLoadingMore}
					/>
				)}
			</QueryContent>
		</>
	)
}

export const CinemasScreen: FC<ScreenProps<'Cinemas'>> = ({ navigation }) => {
	const { t } = useTranslation(['listings', 'common'])
	const formatter = useFormatter()
	const country = useAppSelector(selectCountry)
	const countryName = country && formatter.selectText(COUNTRY_LABELS[country])

	const countryButton = countryName !== null && (
		<Button
			label={countryName}
			aria-label={t('cinemas.changeCountry', { country: countryName })}
			icon={MapPinIcon}
			variant='text'
			isCompact
			onPress={() => navigation.navigate('CountrySettings')}
		/>
	)

	return (
		<Screen title={t('common:tabs.cinemas')} actions={countryButton}>
			{/* The key clears the selected city when the country changes. */}
			<CinemaListings key={country} />
		</Screen>
	)
}
