import { Chip } from '@components/atoms'
import { HorizontalList } from '@components/molecules'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

interface Props<Option> {
	/** Undefined while a response is pending or has failed. The previous options then stay visible. */
	options: Option[] | undefined
	getKey: (option: Option) => string
	getLabel: (option: Option) => string
	/** The label of the chip that clears the selection. */
	allLabel: string
	selectedKey: string | undefined
	onSelect: (key: string | undefined) => void
}

/** A single-choice filter whose options arrive with the filtered response. */
export const FilterChips = <Option,>({
	options,
	getKey,
	getLabel,
	allLabel,
	selectedKey,
	onSelect
}: Props<Option>): ReactNode => {
	const [visibleOptions, setVisibleOptions] = useState(options)
	if (options && options !== visibleOptions) setVisibleOptions(options)
	if (!visibleOptions?.length) return <View style={styles.chips} />

	return (
		<View style={styles.chips}>
			<HorizontalList>
				<Chip label={allLabel} isSelected={selectedKey === undefined} onPress={() => onSelect(undefined)} />
				{visibleOptions.map(option => {
					const key = getKey(option)
					const isSelected = key === selectedKey
					return (
						<Chip
							key={key}
							label={getLabel(option)}
							isSelected={isSelected}
							onPress={() => onSelect(isSelected ? undefined : key)}
						/>
					)
				})}
			</HorizontalList>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({ chips: { paddingVertical: theme.space.sm } }))
