import { Avatar, Text, Touchable } from '@components/atoms'
import { useFormatter } from '@i18n'
import { useAppNavigation } from '@navigation'
import type { CriticSummary } from '@sahra/contract'
import type { FC } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { ExpertStamp } from './ExpertStamp'

/** A critic's avatar and name, which open the profile. It fills the free space of a row. */
export const CriticByline: FC<{ critic: CriticSummary; detail: string }> = ({ critic, detail }) => {
	const name = useFormatter().getCriticName(critic)
	const navigation = useAppNavigation()
	return (
		<Touchable onPress={() => navigation.push('Critic', { criticId: critic.id })} style={styles.byline}>
			<Avatar critic={critic} />
			<View style={styles.texts}>
				<View style={styles.nameLine}>
					<Text variant='label' style={styles.name}>
						{name}
					</Text>
					<ExpertStamp critic={critic} />
				</View>
				<Text variant='caption' color='textMuted'>
					{detail}
				</Text>
			</View>
		</Touchable>
	)
}

const styles = StyleSheet.create(theme => ({
	byline: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
	texts: { flex: 1 },
	nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: theme.space.sm },
	name: { flexShrink: 1 }
}))
