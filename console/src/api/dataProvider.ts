import { type Dashboard, MAX_CONSOLE_PAGE_SIZE, type RecordList, recordVersionSchema } from '@sahra/contract'
import { chunk } from 'es-toolkit/array'
import type { DataProvider } from 'react-admin'
import { sendRequest } from './httpClient'

/** Sorting by this field selects the server's own order: best match first in a search, otherwise newest first. */
export const DEFAULT_SORT = { field: 'id', order: 'DESC' } as const

const rejectBulkWrite = (): Promise<never> =>
	Promise.reject(new Error('Bulk writes are unsupported, because each write requires the version of its record'))

export interface ConsoleDataProvider extends DataProvider {
	getDashboard: () => Promise<Dashboard>
}

// Each method is generic in its record type, to which only `never` is assignable.
export const dataProvider: ConsoleDataProvider = {
	getDashboard: () => sendRequest({ url: 'dashboard' }),
	getList: async (resource, { pagination, sort = DEFAULT_SORT, filter }) => {
		const params = {
			...(filter as object),
			...(pagination && { offset: (pagination.page - 1) * pagination.perPage, limit: pagination.perPage }),
			...(sort.field !== DEFAULT_SORT.field && { sort: sort.field, order: sort.order })
		}
		const { items, total } = await sendRequest<RecordList<never>>({ url: resource, params })
		return { data: items, total }
	},
	getManyReference: (resource, { target, id, ...params }) =>
		dataProvider.getList(resource, { ...params, filter: { ...(params.filter as object), [target]: id } }),
	getMany: async (resource, { ids }) => {
		const lists = await Promise.all(
			chunk(ids, MAX_CONSOLE_PAGE_SIZE).map(batch =>
				sendRequest<RecordList<never>>({ url: resource, params: { ids: batch.join(), limit: batch.length } })
			)
		)
		return { data: lists.flatMap(list => list.items) }
	},
	getOne: async (resource, { id }) => ({ data: await sendRequest<never>({ url: `${resource}/${id}` }) }),
	create: async (resource, { data }) => ({ data: await sendRequest<never>({ method: 'POST', url: resource, data }) }),
	update: async (resource, { id, data }) => {
		const params = recordVersionSchema.parse(data)
		return { data: await sendRequest<never>({ method: 'PUT', url: `${resource}/${id}`, params, data }) }
	},
	delete: async (resource, { id, previousData }) => {
		await sendRequest({ method: 'DELETE', url: `${resource}/${id}`, params: recordVersionSchema.parse(previousData) })
		return { data: previousData as never }
	},
	updateMany: rejectBulkWrite,
	deleteMany: rejectBulkWrite
}
