import AddIcon from '@mui/icons-material/Add'
import { Box, Button, Card } from '@mui/material'
import type { FC, ReactNode } from 'react'
import {
	DataTable,
	type DataTableProps,
	EditButton,
	FilterLiveForm,
	ListBase,
	Pagination,
	useListContext,
	useResourceDefinition,
	useTranslate
} from 'react-admin'
import { DEFAULT_SORT } from '../../api/dataProvider'
import { LinkButton } from '../buttons'
import { Page } from '../Page'
import { EmptyState, ErrorAlert, LoadingState } from '../RequestStatus'

const PAGE_SIZES = [25, 50, 100]
const FILTER_DEBOUNCE_MS = 200

const FILTER_BAR_STYLE = {
	display: 'grid',
	gap: 2,
	gridTemplateColumns: 'repeat(auto-fill, minmax(min(190px, 45%), 1fr))',
	'& .MuiFormHelperText-root': { display: 'none' }
}

type TableProps = Pick<DataTableProps, 'children' | 'expand' | 'isRowExpandable' | 'rowClick'>

const ListContent: FC<TableProps> = tableProps => {
	const translate = useTranslate()
	const list = useListContext()
	if (list.error) return <ErrorAlert error={list.error} onRetry={list.refetch} />
	if (list.isPending) return <LoadingState />
	if (list.total === 0 && Object.keys(list.filterValues as object).length > 0) {
		return (
			<EmptyState message='common.noMatches'>
				<Button onClick={() => list.setFilters({})}>{translate('ra.navigation.clear_filters')}</Button>
			</EmptyState>
		)
	}
	if (list.total === 0) return <EmptyState message={`resources.${list.resource}.empty`} />
	return (
		<>
			<Box role='region' aria-label={translate(`resources.${list.resource}.name`)} tabIndex={0} overflow='auto'>
				<DataTable bulkActionButtons={false} {...tableProps} />
			</Box>
			<Pagination rowsPerPageOptions={PAGE_SIZES} />
		</>
	)
}

/** A table that is searched, filtered, sorted and paged on the server. Its children are the columns. */
export const RecordListPage: FC<TableProps & { filters?: ReactNode; actions?: ReactNode }> = ({
	filters,
	actions,
	children,
	...tableProps
}) => {
	const { name, hasCreate, hasEdit } = useResourceDefinition()
	const pageActions = (
		<>
			{actions}
			{hasCreate && (
				<LinkButton
					to={`/${name}/create`}
					label={`resources.${name}.create`}
					variant='contained'
					startIcon={<AddIcon />}
				/>
			)}
		</>
	)
	return (
		<ListBase sort={DEFAULT_SORT} perPage={PAGE_SIZES[0]}>
			<Page title={`resources.${name}.name`} actions={pageActions}>
				{filters && (
					<FilterLiveForm debounce={FILTER_DEBOUNCE_MS}>
						<Box sx={FILTER_BAR_STYLE}>{filters}</Box>
					</FilterLiveForm>
				)}
				<Card>
					<ListContent rowClick={hasEdit ? 'edit' : false} {...tableProps}>
						{children}
						{hasEdit && (
							<DataTable.Col label='fields.action' width={1}>
								<EditButton />
							</DataTable.Col>
						)}
					</ListContent>
				</Card>
			</Page>
		</ListBase>
	)
}
