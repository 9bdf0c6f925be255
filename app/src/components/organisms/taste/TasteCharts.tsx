import { Card, Text } from '@components/atoms'
import { useFormatter } from '@i18n'
import { GENRE_LABELS, type LocalizedText, type Taste, type TastePerson, type TasteTotal } from '@sahra/contract'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { type Bar, BarChart } from './BarChart'
import { DecadeChart } from './DecadeChart'

const CHART_NAMES = ['genres', 'decades', 'directors', 'actors'] as const

export const TasteCharts: FC<{ taste: Taste }> = ({ taste }) => {
	const { t } = useTranslation(['taste', 'library'])
	const formatter = useFormatter()

	const createBar = (label: LocalizedText, { weight, titleCount }: TasteTotal): Bar => ({
		label: formatter.selectText(label),
		detail: t('library:titleCount', { count: titleCount }),
		weight
	})
	const createPersonBar = (person: TastePerson): Bar => createBar({ ar: person.nameAr, en: person.name }, person)
	const charts = {
		genres: <BarChart bars={taste.genres.map(total => createBar(GENRE_LABELS[total.genre], total))} />,
		decades: <DecadeChart decades={taste.decades} />,
		directors: <BarChart bars={taste.directors.map(createPersonBar)} />,
		actors: <BarChart bars={taste.actors.map(createPersonBar)} />
	}

	return (
		<View style={styles.grid}>
			{CHART_NAMES.filter(name => taste[name].length > 0).map(name => (
				<Card key={name} style={styles.card}>
					<Text role='heading' variant='heading'>
						{t(name)}
					</Text>
					{charts[name]}
				</Card>
			))}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	grid: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.lg },
	card: { flexGrow: 1, flexShrink: 1, flexBasis: 280 }
}))
