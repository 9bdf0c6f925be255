import { Table, TableBody, TableCell, TableHead, TableRow } from '@mui/material'
import { type FieldChange, timestampSchema } from '@sahra/contract'
import type { FC } from 'react'
import { useTranslate } from 'react-admin'
import { useFormatter } from '../../i18n/useFormatter'
import { VALUE_MESSAGES, type Vocabulary } from '../../i18n/valueMessages'
import { CriticReference, TitleReference } from './summaries'

const TITLE_ID_FIELDS = ['titleId', 'titleIds', 'duplicateId', 'mergedIntoId']

const FIELD_VOCABULARIES: Partial<Record<string, Vocabulary[]>> = {
	type: ['type'],
	genres: ['genre'],
	tone: ['tone'],
	ageRating: ['ageRating'],
	country: ['country'],
	countries: ['country'],
	kind: ['feedKind'],
	status: ['reviewStatus', 'showtimeStatus']
}

const FieldValue: FC<{ field: string; value: unknown }> = ({ field, value }) => {
	const translate = useTranslate()
	const { formatList, formatTimestamp } = useFormatter()

	const formatItem = (item: unknown): string => {
		if (typeof item === 'boolean') return translate(`ra.boolean.${item}`)
		if (typeof item !== 'string') return JSON.stringify(item)
		const vocabulary = FIELD_VOCABULARIES[field]?.find(name => item in VALUE_MESSAGES[name])
		if (vocabulary) return translate(`values.${vocabulary}.${item}`)
		return field.endsWith('At') && timestampSchema.safeParse(item).success ? formatTimestamp(item) : item
	}

	const items = [value ?? []].flat().map(formatItem).filter(Boolean)
	if (items.length === 0) return '—'
	if (TITLE_ID_FIELDS.includes(field)) return items.map(id => <TitleReference key={id} id={id} />)
	return field === 'criticId' ? <CriticReference id={items[0]} /> : <bdi>{formatList(items)}</bdi>
}

export const ChangesTable: FC<{ changes: FieldChange[] }> = ({ changes }) => {
	const translate = useTranslate()
	return (
		<Table sx={{ tableLayout: 'fixed', overflowWrap: 'anywhere' }}>
			<TableHead>
				<TableRow>
					<TableCell width='22%'>{translate('common.field')}</TableCell>
					<TableCell>{translate('common.before')}</TableCell>
					<TableCell>{translate('common.after')}</TableCell>
				</TableRow>
			</TableHead>
			<TableBody>
				{changes.map(({ field, before, after }) => (
					<TableRow key={field}>
						<TableCell component='th' scope='row'>
							{translate(`fields.${field}`, { _: field })}
						</TableCell>
						<TableCell>
							<FieldValue field={field} value={before} />
						</TableCell>
						<TableCell>
							<FieldValue field={field} value={after} />
						</TableCell>
					</TableRow>
				))}
			</TableBody>
		</Table>
	)
}
