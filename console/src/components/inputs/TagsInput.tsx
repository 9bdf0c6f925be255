import { Autocomplete, TextField } from '@mui/material'
import type { FC } from 'react'
import { useFieldInput } from './useFieldInput'

/** A list of free texts. Enter, or leaving the field, adds the typed one. */
export const TagsInput: FC<{ source: string }> = ({ source }) => {
	const { value, setValue, textFieldProps } = useFieldInput<string[]>(source)
	return (
		<Autocomplete
			multiple
			freeSolo
			autoSelect
			disableClearable
			size='small'
			options={[]}
			value={value}
			onChange={(_event, tags) => setValue(tags)}
			renderInput={params => <TextField {...params} {...textFieldProps} />}
			sx={{ '& input, & .MuiChip-label': { unicodeBidi: 'plaintext' } }}
		/>
	)
}
