import { type Language, MAX_CONSOLE_SEARCH_LENGTH } from '@sahra/contract'
import { identity } from 'es-toolkit/function'
import type { FC, InputHTMLAttributes } from 'react'
import { CheckboxGroupInput, RadioButtonGroupInput, SelectInput, TextInput, type TextInputProps } from 'react-admin'
import { HINT_MESSAGES } from '../../i18n/fieldMessages'
import { listChoices, type Vocabulary } from '../../i18n/valueMessages'
import { DIRECTIONS } from '../../preferences'
import { Columns } from '../Section'

type ContentKind = Language | 'url' | 'email' | 'number' | 'code' | 'search' | 'anyLanguage'

/** Each field takes the direction of its content, whichever language the console is in. */
const INPUT_ATTRIBUTES: Record<ContentKind, InputHTMLAttributes<HTMLInputElement>> = {
	ar: { dir: DIRECTIONS.ar, lang: 'ar' },
	en: { dir: DIRECTIONS.en, lang: 'en' },
	anyLanguage: { style: { unicodeBidi: 'plaintext' } },
	url: { dir: 'ltr', inputMode: 'url', spellCheck: false },
	email: { dir: 'ltr', inputMode: 'email', autoComplete: 'email' },
	// A text input, because <input type="number"> rejects Arabic-Indic digits.
	number: { dir: 'ltr', inputMode: 'decimal' },
	code: { dir: 'ltr', spellCheck: false },
	search: { inputMode: 'search', maxLength: MAX_CONSOLE_SEARCH_LENGTH, style: { unicodeBidi: 'plaintext' } }
}

/** Returns the translation keys of the label and the helper text of the field `source`. */
export const getFieldProps = (source: string): { source: string; label: string; helperText?: string } => ({
	source,
	label: `fields.${source}`,
	helperText: source in HINT_MESSAGES ? `hints.${source}` : undefined
})

export const FieldInput: FC<TextInputProps & { content: ContentKind }> = ({ content, ...inputProps }) => (
	<TextInput
		{...getFieldProps(inputProps.source)}
		parse={identity}
		slotProps={{ htmlInput: { autoComplete: 'off', ...INPUT_ATTRIBUTES[content] } }}
		{...inputProps}
	/>
)

/** The inputs of the fields `${name}Ar` and `${name}En`. */
export const BilingualInput: FC<{ name: string; isMultiline?: boolean }> = ({ name, isMultiline }) => {
	const lineProps = isMultiline ? { multiline: true, minRows: 3 } : {}
	return (
		<Columns>
			<FieldInput source={`${name}Ar`} content='ar' {...lineProps} />
			<FieldInput source={`${name}En`} content='en' {...lineProps} />
		</Columns>
	)
}

interface ChoiceInputProps {
	source: string
	vocabulary: Vocabulary
}

export const RadioInput: FC<ChoiceInputProps> = ({ source, vocabulary }) => (
	<RadioButtonGroupInput {...getFieldProps(source)} choices={listChoices(vocabulary)} margin='none' />
)

export const CheckboxesInput: FC<ChoiceInputProps> = ({ source, vocabulary }) => (
	<CheckboxGroupInput
		{...getFieldProps(source)}
		choices={listChoices(vocabulary)}
		margin='none'
		sx={{ '& .MuiFormGroup-root': { display: 'grid', gridTemplateColumns: 'repeat(auto-fill, minmax(140px, 1fr))' } }}
	/>
)

interface DropdownInputProps {
	source: string
	choices: { id: string; name: string }[]
	/** The translation key of the empty choice. */
	emptyText?: string
}

export const DropdownInput: FC<DropdownInputProps> = ({ source, choices, emptyText = 'common.notSet' }) => (
	<SelectInput
		{...getFieldProps(source)}
		choices={choices}
		emptyText={emptyText}
		margin='none'
		slotProps={{ select: { displayEmpty: true } }}
	/>
)

export const SearchFilter: FC = () => <FieldInput source='q' content='search' />

export const ChoiceFilter: FC<ChoiceInputProps> = ({ source, vocabulary }) => (
	<DropdownInput source={source} choices={listChoices(vocabulary)} emptyText='common.all' />
)
