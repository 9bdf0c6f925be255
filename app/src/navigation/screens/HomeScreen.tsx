import { Button, IconButton } from '@components/atoms'
import { QueryContent, Screen } from '@components/molecules'
import { HomeSkeleton, TitleRail, TonightHero } from '@components/organisms/home'
import { NoticesButton } from '@components/organisms/notifications'
import { useCachedQuery, usePullToRefresh } from '@hooks'
import { SettingsIcon, SparklesIcon, UsersIcon } from '@icons'
import type { ScreenProps } from '@navigation'
import { useScrollToTop } from '@react-navigation/native'
import { slateSchema } from '@sahra/contract'
import { useGetSlateQuery } from '@store/catalogue'
import { type FC, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { RefreshControl, ScrollView, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

export const HomeScreen: FC<ScreenProps<'Home'>> = ({ navigation }) => {
	const { t } = useTranslation(['home', 'common', 'critics', 'settings'])
	const query = useCachedQuery('home', slateSchema, useGetSlateQuery(undefined, { refetchOnFocus: true }))
	const refreshProps = usePullToRefresh(query.refetch)
	const scrollRef = useRef<ScrollView>(null)
	useScrollToTop(scrollRef)

	const actions = (
		<>
			<NoticesButton />
			<IconButton icon={SettingsIcon} label={t('settings:title')} onPress={() => navigation.navigate('Settings')} />
		</>
	)

	return (
		<Screen title={t('common:appName')} actions={actions}>
			<QueryContent query={query} skeleton={<HomeSkeleton />}>
				{slate => (
					<ScrollView ref={scrollRef} refreshControl={<RefreshControl {...refreshProps} />}>
						<View style={styles.content}>
							<TonightHero slate={slate} />
							<TitleRail heading={t('forYou')} titles={slate.forYou} emptyMessage={t('emptyForYou')} />
							<TitleRail
								heading={t('newOnStreaming')}
								titles={slate.newOnStreaming}
								accessory={
									<Button
										label={t('whatsNew')}
										icon={SparklesIcon}
										variant='text'
										isCompact
										onPress={() => navigation.navigate('WhatsNew')}
									/>
								}
								emptyMessage={t('emptyNewOnStreaming')}
							/>
							<TitleRail
								heading={t('hiddenGems')}
								titles={slate.hiddenGems}
								emptyMessage={t(slate.followedCriticCount === 0 ? 'emptyGemsNoFollows' : 'emptyGems')}
								emptyAction={
									<Button
										label={t('critics:feed.findCritics')}
										icon={UsersIcon}
										isCompact
										onPress={() => navigation.navigate('Critics')}
									/>
								}
							/>
						</View>
					</ScrollView>
				)}
			</QueryContent>
		</Screen>
	)
}

const styles = StyleSheet.create(theme => ({ content: { gap: 20, paddingBottom: theme.space.xl } }))
