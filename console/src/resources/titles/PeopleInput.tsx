import AddIcon from '@mui/icons-material/Add'
import RemoveIcon from '@mui/icons-material/Close'
import { Button, FormControl, FormHelperText, FormLabel, OutlinedInput, Stack } from '@mui/material'
import { LANGUAGES, type LocalizedText, MAX_CATALOGUE_NAME_LENGTH } from '@sahra/contract'
import { type FC, useState } from 'react'
import { IconButtonWithTooltip, useTranslate } from 'react-admin'
import { useFieldInput } from '../../components/inputs/useFieldInput'
import { DIRECTIONS } from '../../preferences'

const NAME_LABELS = { ar: 'fields.nameAr', en: 'fields.nameEn' }

/** Edits the index-aligned lists `source` and `${source}Ar` as one row per person. */
export const PeopleInput: FC<{ source: 'directors' | 'cast' }> = ({ source }) => {
	const translate = useTranslate()
	const names = useFieldInput<string[]>(source)
	const arabicNames = useFieldInput<string[]>(`${source}Ar`)
	const [hasAddedRow, setHasAddedRow] = useState(false)
	const people = (names.value ?? []).map((en, index) => ({ ar: arabicNames.value?.[index] ?? '', en }))

	const setPeople = (newPeople: LocalizedText[]): void => {
		names.setValue(newPeople.map(person => person.en))
		arabicNames.setValue(newPeople.map(person => person.ar))
	}

	const addPerson = (): void => {
		setHasAddedRow(true)
		setPeople([...people, { ar: '', en: '' }])
	}

	return (
		<FormControl component='fieldset' error={names.textFieldProps.error} sx={{ gap: 1, alignItems: 'start' }}>
			<FormLabel component='legend'>{names.textFieldProps.label}</FormLabel>
			{people.map((person, index) => (
				<Stack key={index} direction='row' gap={1} width='100%'>
					{LANGUAGES.map(language => (
						<FormControl key={language}>
							<OutlinedInput
								value={person[language]}
								onChange={event => setPeople(people.with(index, { ...person, [language]: event.target.value }))}
								autoFocus={hasAddedRow && language === 'ar'}
								placeholder={translate(NAME_LABELS[language])}
								inputProps={{
									'aria-label': translate(NAME_LABELS[language]),
									lang: language,
									dir: DIRECTIONS[language],
									maxLength: MAX_CATALOGUE_NAME_LENGTH
								}}
							/>
						</FormControl>
					))}
					<IconButtonWithTooltip
						label='ra.action.remove'
						size='large'
						onClick={() => setPeople(people.toSpliced(index, 1))}>
						<RemoveIcon fontSize='small' />
					</IconButtonWithTooltip>
				</Stack>
			))}
			<Button startIcon={<AddIcon />} onClick={addPerson}>
				{translate(`title.add.${source}`)}
			</Button>
			{names.textFieldProps.error && <FormHelperText>{names.textFieldProps.helperText}</FormHelperText>}
		</FormControl>
	)
}
