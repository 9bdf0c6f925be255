import { Poster, Text, Touchable } from '@components/atoms'
import { useFormatter } from '@i18n'
import { useAppNavigation } from '@navigation'
import type { TitleSummary } from '@sahra/contract'
import type { FC, PropsWithChildren } from 'react'
import { StyleSheet } from 'react-native-unistyles'

interface Props extends PropsWithChildren {
	title: TitleSummary
	width: number
}

/** A title in a rail or grid. `children` follow the name and year. */
export const PosterCard: FC<Props> = ({ title, width, children }) => {
	const formatter = useFormatter()
	const navigation = useAppNavigation()
	return (
		<Touchable onPress={() => navigation.push('Title', { titleId: title.id })} style={styles.card(width)}>
			<Poster title={title} width={width} hasScore />
			<Text variant='label' numberOfLines={2} style={styles.name}>
				{formatter.getTitleName(title)}
			</Text>
			<Text variant='caption' color='textMuted'>
				{formatter.formatTitleDetails(title, 0)}
			</Text>
			{children}
		</Touchable>
	)
}

const styles = StyleSheet.create({ card: (width: number) => ({ width }), name: { marginTop: 6 } })
