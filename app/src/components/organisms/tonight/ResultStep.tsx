import { Button, IconButton } from '@components/atoms'
import { OfferList, Screen, ScrollContent, Section } from '@components/molecules'
import { TitleStartButton } from '@components/organisms/title'
import { usePrepareNewJourney } from '@hooks'
import { useFormatter } from '@i18n'
import { InfoIcon, RefreshCwIcon, ShareIcon } from '@icons'
import { useAppNavigation } from '@navigation'
import { type JourneyRun, MATCH_COUNT } from '@sahra/contract'
import { useServices } from '@services'
import { useAppDispatch } from '@store'
import { toastShown } from '@store/ui'
import { type FC, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Entrance } from './Entrance'
import { ResultCard } from './ResultCard'

export const ResultStep: FC<{ run: JourneyRun }> = ({ run }) => {
	const { t } = useTranslation(['tonight', 'title'])
	const formatter = useFormatter()
	const dispatch = useAppDispatch()
	const navigation = useAppNavigation()
	const prepareNewJourney = usePrepareNewJourney()
	const { sharing, crashReporter } = useServices()
	const cardRef = useRef<View>(null)
	const winner = run.titles[run.candidates.indexOf(run.picks[MATCH_COUNT - 1])]
	const firstOffer = winner.offers.at(0)

	const shareCard = async (): Promise<void> => {
		if (!cardRef.current) return
		try {
			await sharing.shareViewImage(cardRef.current, t('shareMessage', { name: formatter.getTitleName(winner) }))
		} catch (error) {
			crashReporter.captureError(error)
			dispatch(toastShown({ message: t('shareFailed') }))
		}
	}

	return (
		<Screen
			title={t('title')}
			actions={<IconButton icon={ShareIcon} label={t('share')} onPress={shareCard} />}
			footer={firstOffer && <TitleStartButton offer={firstOffer} variant='tonight' />}>
			<ScrollContent isNarrow>
				<Entrance fromScale={0.85}>
					<ResultCard ref={cardRef} title={winner} />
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
