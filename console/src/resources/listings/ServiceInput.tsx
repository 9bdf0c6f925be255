import { MenuItem, TextField } from '@mui/material'
import { type OfferForm, SERVICE_LABELS } from '@sahra/contract'
import { type FC, useState } from 'react'
import { useTranslate } from 'react-admin'
import { useFormContext, useWatch } from 'react-hook-form'
import { FieldInput } from '../../components/inputs/basicInputs'
import { Columns } from '../../components/Section'
import { listChoices } from '../../i18n/valueMessages'

/** Not a valid serviceId, so it cannot collide with one. */
const OTHER_SERVICE = '*'
const SERVICE_CHOICES = [...listChoices('service'), { id: OTHER_SERVICE, name: 'offer.otherService' }]

/** Selects a known service, or takes the id and the name of any other. */
export const ServiceInput: FC = () => {
	const translate = useTranslate()
	const { setValue } = useFormContext<OfferForm>()
	const serviceId = useWatch<OfferForm, 'serviceId'>({ name: 'serviceId' })
	// Keeps the inputs mounted while the typed id passes through a known one, as "tod" does in "today".
	const [isTypingId, setIsTypingId] = useState(false)
	const isOtherService = isTypingId || !SERVICE_LABELS.has(serviceId)

	const selectService = (choice: string): void => {
		setIsTypingId(false)
		setValue('serviceId', choice === OTHER_SERVICE ? '' : choice, { shouldDirty: true })
		setValue('serviceName', '')
	}

	return (
		<Columns>
			<TextField
				select
				label={translate('fields.serviceId')}
				helperText=' '
				value={isOtherService ? OTHER_SERVICE : serviceId}
				onChange={event => selectService(event.target.value)}>
				{SERVICE_CHOICES.map(({ id, name }) => (
					<MenuItem key={id} value={id}>
						{translate(name)}
					</MenuItem>
				))}
			</TextField>
			{isOtherService && (
				<Columns>
					<FieldInput source='serviceName' content='anyLanguage' />
					<FieldInput
						source='serviceId'
						label='fields.otherServiceId'
						helperText='hints.otherServiceId'
						content='code'
						onChange={() => setIsTypingId(true)}
					/>
				</Columns>
			)}
		</Columns>
	)
}
