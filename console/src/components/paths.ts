/** Returns the path of the list of `resource` with exactly the filters in `filter`. */
export const createListPath = (resource: string, filter: object): string =>
	`/${resource}?${new URLSearchParams({ filter: JSON.stringify(filter) })}`

/** Returns `path` with the parameter from which react-admin prefills a form. */
export const createPrefilledPath = (path: string, values: object): string =>
	`${path}?${new URLSearchParams({ source: JSON.stringify(values) })}`
