import { Chip, Text } from '@components/atoms'
import { useFormatter } from '@i18n'
import { useAppNavigation } from '@navigation'
import { type JourneyFilters, TITLE_TYPE_LABELS, TITLE_TYPES } from '@sahra/contract'
import { useAppSelector } from '@store'
import { selectUser } from '@store/session'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

interface Props {
	filters: JourneyFilters
	onChange: (filters: JourneyFilters) => void
}

export const JourneyFilterChips: FC<Props> = ({ filters, onChange }) => {
	const { t } = useTranslation('tonight')
	const { language } = useFormatter()
	const navigation = useAppNavigation()
	const hasServices = Boolean(useAppSelector(selectUser)?.serviceIds.length)
	const { myServicesOnly = false, underTwoHours = false } = filters

	const toggleMyServices = (): void => {
		onChange({ ...filters, myServicesOnly: !myServicesOnly })
		if (!myServicesOnly && !hasServices) navigation.navigate('ServiceSettings')
	}

	return (
		<View>
			<Text variant='label' color='textMuted'>
				{t('narrow')}
			</Text>
			<View style={styles.chips}>
				<Chip label={t('myServices')} isSelected={myServicesOnly} onPress={toggleMyServices} />
				{TITLE_TYPES.map(type => (
					<Chip
						key={type}
						label={TITLE_TYPE_LABELS[type][language]}
						isSelected={filters.type === type}
						onPress={() => onChange({ ...filters, type: filters.type === type ? undefined : type })}
					/>
				))}
				<Chip
					label={t('underTwoHours')}
					isSelected={underTwoHours}
					onPress={() => onChange({ ...filters, underTwoHours: !underTwoHours })}
				/>
			</View>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginTop: theme.space.xs }
}))
