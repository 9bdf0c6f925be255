import sharp from 'sharp'

export function createFileBody(content, fileName = 'upload.csv') {
	const body = new FormData()
	body.append('file', new Blob([content]), fileName)
	return body
}

export const createImage = (background = 'teal') =>
	sharp({ create: { width: 1600, height: 2000, channels: 3, background } })
		.png()
		.toBuffer()

/** Signs in a new editor. Paths are relative to /console/api, and a `record` is one that the API returned. */
export async function createEditor(server, userValues = {}) {
	const client = await server.createClient({ isEditor: true, ...userValues })
	const get = path => client.get(`/console/api/${path}`)
	const post = (path, body = {}) => client.post(`/console/api/${path}`, body)
	const put = (path, body) => client.put(`/console/api/${path}`, body)
	return {
		client,
		get,
		post,
		put,
		listRecords: async (resource, query = {}) => (await get(`${resource}?${new URLSearchParams(query)}`)).body.items,
		getRecord: async (resource, id) => (await get(`${resource}/${id}`)).body,
		createRecord: async (resource, values) => (await post(resource, values)).body,
		updateRecord: (resource, record, changes) =>
			put(`${resource}/${record.id}?version=${record.version}`, { ...record, ...changes }),
		deleteRecord: (resource, record) => client.delete(`/console/api/${resource}/${record.id}?version=${record.version}`)
	}
}
