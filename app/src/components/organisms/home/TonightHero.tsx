import { Button, Logo, NightSky, Poster, Text } from '@components/atoms'
import { useContentWidth, usePrepareNewJourney, useRemoteRunId } from '@hooks'
import { MoonStarIcon } from '@icons'
import { useAppNavigation } from '@navigation'
import type { Slate, TitleSummary } from '@sahra/contract'
import { useAppSelector } from '@store'
import { selectHasUnfinishedRun } from '@store/journey'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

/** Horizontal positions in drawing order, so that the centre poster is on top. */
const FAN_POSITIONS = [-1, 1, 0]
const MAX_FONT_SCALE_WITH_ARTWORK = 1.3

const PosterFan: FC<{ titles: TitleSummary[] }> = ({ titles }) => {
	const posterWidth = Math.min(useContentWidth() * 0.22, 120)
	if (titles.length < FAN_POSITIONS.length) return <Logo size={posterWidth * 1.1} />
	return (
		<View style={styles.fan(posterWidth)}>
			{FAN_POSITIONS.map((position, index) => (
				<View key={position} style={styles.fanPoster(position, posterWidth)}>
					<Poster title={titles[FAN_POSITIONS.length - 1 - index]} width={posterWidth} />
				</View>
			))}
		</View>
	)
}

export const TonightHero: FC<{ slate: Slate }> = ({ slate: { journey, forYou } }) => {
	const { t } = useTranslation('home')
	const navigation = useAppNavigation()
	const { fontScale } = useWindowDimensions()
	const prepareNewJourney = usePrepareNewJourney()
	const remoteRunId = useRemoteRunId(journey)
	const canResume = useAppSelector(selectHasUnfinishedRun) || remoteRunId !== null

	const openTonight = (): void => {
		if (canResume || prepareNewJourney(journey)) navigation.navigate('Tonight')
	}

	return (
		<View style={styles.hero}>
			<NightSky />
			<View style={styles.intro}>
				<View style={styles.texts}>
					<Text role='heading' variant='title' color='onImage'>
						{t('question')}
					</Text>
					<Text variant='bodySmall' color='onImageMuted'>
						{t('pitch')}
					</Text>
				</View>
				{fontScale <= MAX_FONT_SCALE_WITH_ARTWORK && <PosterFan titles={forYou.slice(-FAN_POSITIONS.length)} />}
			</View>
			<View style={styles.action}>
				<Button
					label={t(canResume ? 'resume' : 'tonight')}
					icon={MoonStarIcon}
					variant='tonight'
					onPress={openTonight}
				/>
				<Text variant='caption' color='onImageMuted' align='center'>
					{journey.runsLeft === null ? t('unlimitedRuns') : t('runsLeft', { count: journey.runsLeft })}
				</Text>
			</View>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	hero: {
		gap: theme.space.lg,
		overflow: 'hidden',
		marginHorizontal: theme.space.lg,
		padding: { phone: 20, tablet: theme.space.xxl },
		paddingBottom: { phone: 14, tablet: theme.space.xl },
		borderRadius: 20,
		backgroundColor: theme.colors.nightTop
	},
	intro: { flexDirection: 'row', alignItems: 'center', gap: theme.space.md },
	texts: { flex: 1, gap: theme.space.xs },
	action: { gap: theme.space.sm },
	fan: (posterWidth: number) => ({
		width: posterWidth * 1.7,
		height: posterWidth * 1.6,
		alignItems: 'center',
		justifyContent: 'center'
	}),
	fanPoster: (position: number, posterWidth: number) => ({
		position: 'absolute',
		borderRadius: theme.radius.poster,
		boxShadow: '0 4px 14px rgba(0, 0, 0, 0.45)',
		transform: [
			{ translateX: position * posterWidth * 0.36 },
			{ rotate: `${position * 11}deg` },
			{ scale: position === 0 ? 1 : 0.84 }
		]
	})
}))
