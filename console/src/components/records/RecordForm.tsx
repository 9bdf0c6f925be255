import { Button, Stack } from '@mui/material'
import { useIsMutating } from '@tanstack/react-query'
import type { FC, PropsWithChildren, ReactNode } from 'react'
import { Form, useTranslate } from 'react-admin'
import { ShortcutHint } from '../ShortcutHint'
import { UnsavedChangesGuard } from './UnsavedChangesGuard'
import { type FormSchema, useSchemaResolver } from './useSchemaResolver'

export interface RecordFormProps extends PropsWithChildren {
	schema: FormSchema
	defaultValues?: object
	/** Rendered beside the save button. */
	buttons?: ReactNode
}

export const RecordForm: FC<RecordFormProps> = ({ schema, defaultValues, buttons, children }) => {
	const translate = useTranslate()
	// Includes an image upload, whose URL must reach the form before it is saved.
	const isWriting = useIsMutating() > 0
	return (
		<Form resolver={useSchemaResolver(schema)} defaultValues={defaultValues} noValidate>
			<UnsavedChangesGuard />
			<Stack gap={2}>
				{children}
				<Stack
					direction='row'
					flexWrap='wrap'
					gap={1.5}
					position='sticky'
					bottom={0}
					zIndex={2}
					paddingBlock={1.5}
					bgcolor='background.default'>
					<Button type='submit' variant='contained' loading={isWriting}>
						{translate('ra.action.save')}
						<ShortcutHint keys='Enter' />
					</Button>
					{buttons}
				</Stack>
			</Stack>
		</Form>
	)
}
