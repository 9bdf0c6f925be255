import { Text } from '@components/atoms'
import { ListGroup, OptionRow } from '@components/molecules'
import { useFormatter } from '@i18n'
import { COUNTRIES, type Country, COUNTRY_LABELS } from '@sahra/contract'
import type { FC } from 'react'

/** The distance from the letter A to the regional indicator A. Two indicators form a flag emoji. */
const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 0x41

const getFlagEmoji = (country: Country): string =>
	String.fromCodePoint(...[...country].map(letter => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET))

interface Props {
	selectedCountry: Country | null
	onSelect: (country: Country) => unknown
}

export const CountryList: FC<Props> = ({ selectedCountry, onSelect }) => {
	const { language } = useFormatter()
	return (
		<ListGroup role='radiogroup'>
			{COUNTRIES.map(country => (
				<OptionRow
					key={country}
					role='radio'
					label={COUNTRY_LABELS[country][language]}
					startAccessory={
						<Text aria-hidden variant='title'>
							{getFlagEmoji(country)}
						</Text>
					}
					isSelected={country === selectedCountry}
					onPress={() => onSelect(country)}
				/>
			))}
		</ListGroup>
	)
}
