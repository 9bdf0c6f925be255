import { Button, IconButton } from '@components/atoms'
import { OfferList, Screen, ScrollContent, Section } from '@components/molecules'
import { TitleStartButton } from '@components/organisms/title'
import { usePrepareNewJourney } from '@hooks'
import { useShareView } from '@hooks/useShareView'
import { useFormatter } from '@i18n'
import { InfoIcon, RefreshCwIcon, ShareIcon } from '@icons'
import { useAppNavigation } from '@navigation'
import { type JourneyRun, MATCH_COUNT } from '@sahra/contract'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Entrance } from './Entrance'
import { ResultCard } from './ResultCard'

export const ResultStep: FC<{ run: JourneyRun }> = ({ run }) => {
	const { t } = useTranslation(['tonight', 'title'])
	const formatter = useFormatter()
	const navigation = useAppNavigation()
	const prepareNewJourney = usePrepareNewJourney()
	const { viewRef, shareView } = useShareView()
	const winner = run.titles[run.candidates.indexOf(run.picks[MATCH_COUNT - 1])]
	const firstOffer = winner.offers.at(0)
	const shareMessage = t('shareMessage', { name: formatter.getTitleName(winner) })

	return (
		<Screen
			title={t('title')}
			actions={<IconButton icon={ShareIcon} label={t('share')} onPress={() => shareView(shareMessage)} />}
			footer={firstOffer && <TitleStartButton offer={firstOffer} variant='tonight' />}>
			<ScrollContent isNarrow>
				<Entrance fromScale={0.85}>
					<ResultCard ref={viewRef} title={winner} />
				</Entrance>
				<View style={styles.actions}>
					<Button
						label={t('details')}
						icon={InfoIcon}
						variant='secondary'
						isCompact
						onPress={() => navigation.push('Title', { titleId: winner.id })}
						style={styles.action}
					/>
					<Button
						label={t('again')}
						icon={RefreshCwIcon}
						variant='secondary'
						isCompact
						onPress={() => prepareNewJourney(run.quota)}
						style={styles.action}
					/>
				</View>
				{firstOffer && (
					<Section title={t('title:streaming')}>
						<OfferList offers={winner.offers} />
					</Section>
				)}
			</ScrollContent>
		</Screen>
	)
}

const styles = StyleSheet.create(theme => ({
	actions: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.sm },
	action: { flexGrow: 1 }
}))
