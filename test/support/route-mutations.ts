import { encodeJson, encodeMultipart, RawText } from './route-table.ts'

const NESTING_DEPTH = 10_000
const DEEP_ARRAY = '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH)
const DEEP_OBJECT = `${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`
const UNKNOWN_ID = '999999999999999'
const BIGINT_OVERFLOW = '9223372036854775808'
const SQL_CHARACTERS = `'"\\%_{,} :name $1`

const EXTREME_NUMBERS = [-1, 0, 0.1, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308]
const EXTREME_STRINGS = ['', ' ', '-1', UNKNOWN_ID, BIGINT_OVERFLOW, SQL_CHARACTERS, '__proto__', 'x'.repeat(6000)]
const EXTREME_DATES = [
	'0000-01-01',
	'2026-02-30',
	'2999-12-31',
	'0000-01-01T00:00:00Z',
	'1000-01-01T00:00:00+23:59',
	'2999-12-31T23:59:59-23:59',
	`2026-01-01T00:00:00.${'9'.repeat(200)}Z`,
	'+275760-09-13T00:00:00.000Z'
]

/** A mutation is `{label, isInvalid, apply}`. The route may accept one that is extreme without being invalid. */
const createMutations = (location, { invalidValues, extremeValues }, applyValue) =>
	[...invalidValues, ...extremeValues].map((value, index) => ({
		label: `${location} = ${encodeJson(value).slice(0, 70)}`,
		isInvalid: index < invalidValues.length,
		apply: request => applyValue(request, value)
	}))

function listJsonValues(validValue) {
	if (Array.isArray(validValue)) {
		const { invalidValues, extremeValues } = listJsonValues(validValue[0])
		return {
			invalidValues: ['text', {}, ...invalidValues.map(value => [value])],
			extremeValues: [undefined, null, [], Array(300).fill(validValue[0]), ...extremeValues.map(value => [value])]
		}
	}
	const invalidValues = [{ toString: 1 }, new RawText(DEEP_ARRAY), new RawText('1e999')]
	const extremeValues = [undefined, null]
	if (typeof validValue === 'string') {
		invalidValues.push(true, `${validValue}\0`, `${validValue}\ud800`)
		extremeValues.push(...(/^\d{4}-\d\d-/.test(validValue) ? EXTREME_DATES : EXTREME_STRINGS))
	} else {
		invalidValues.push('text')
		if (typeof validValue === 'number') extremeValues.push(...EXTREME_NUMBERS)
	}
	return { invalidValues, extremeValues }
}

/** Lists copies of `value` in which one leaf is replaced. */
function listLeafReplacements(value) {
	if (typeof value !== 'object') return ['\0', ...listJsonValues(value).extremeValues]
	return Object.entries(value).flatMap(([key, child]) =>
		listLeafReplacements(child).map(replacement => Object.assign(structuredClone(value), { [key]: replacement }))
	)
}

function listCursorValues(cursor) {
	const encodeCursor = position => Buffer.from(encodeJson(position)).toString('base64url')
	return {
		invalidValues: ['\0', 'text', cursor.slice(1), [cursor, cursor], ...[null, {}, [[]]].map(encodeCursor)],
		extremeValues: listLeafReplacements(JSON.parse(Buffer.from(cursor, 'base64url'))).map(encodeCursor)
	}
}

function listParameterMutations({ name, in: location }, validRequest) {
	const group = location === 'path' ? 'params' : 'query'
	const validValue = validRequest[group]?.[name] ?? '1'
	const locationValue = location === 'path' ? new RawText('%E0%A4%A') : [validValue, validValue]
	const values = ['cursor', 'since'].includes(name)
		? listCursorValues(validValue)
		: {
				invalidValues: [`${validValue}\0`, locationValue],
				extremeValues: [...EXTREME_STRINGS, '1e999', '0.5', 'ﷺ'.repeat(200), new RawText('%ED%A0%80')]
			}
	return createMutations(`${location} ${name}`, values, (request, value) => ({
		...request,
		[group]: { ...request[group], [name]: value }
	}))
}

const listFieldMutations = ([name, validValue]) =>
	createMutations(`body ${name}`, listJsonValues(validValue), (request, value) => ({
		...request,
		body: { ...request.body, [name]: value }
	}))

function listBrokenPayloads({ file = { field: 'file', name: 'upload.csv', content: 'text' } }) {
	const multipart = encodeMultipart(file)
	const jsonTexts = ['{"a":', 'null', '"text"', '{"__proto__":{"isEditor":true}}', DEEP_ARRAY]
	return [
		...jsonTexts.map(content => ({ contentType: 'application/json', content })),
		...['text/plain', 'application/xml', ';', 'multipart/form-data', multipart.contentType].map(contentType => ({
			contentType,
			content: 'text'
		})),
		{ ...multipart, content: multipart.content.subarray(0, 30) },
		{ ...multipart, content: multipart.content.subarray(0, -18) },
		encodeMultipart({ ...file, field: 'unknown' })
	]
}

function listPayloadMutations(validRequest) {
	const { body, file, isBodyOptional } = validRequest
	const brokenPayloads = listBrokenPayloads(validRequest)
	const fileChanges = [{ content: '' }, { content: '\0' }, { content: 'PK\x03\x04' }, { name: '' }, { name: '\0.csv' }]
	const extremeValues = [
		{ contentType: 'application/json', content: DEEP_OBJECT },
		{ contentType: 'application/json', content: '' },
		{ contentType: 'application/x-www-form-urlencoded', content: 'a[b]=%&__proto__=1' },
		...(file ? fileChanges.map(changes => encodeMultipart({ ...file, ...changes })) : [])
	]
	// A route that needs no body may ignore one.
	const values =
		(body || file) && !isBodyOptional
			? { invalidValues: brokenPayloads, extremeValues }
			: { invalidValues: [], extremeValues: [...brokenPayloads, ...extremeValues] }
	return createMutations('payload', values, (request, payload) => ({ ...request, payload }))
}

/** Lists the ways to corrupt one parameter, one body field or the encoding of `validRequest`. */
export const listMutations = (route, validRequest) => [
	...route.parameters.flatMap(parameter => listParameterMutations(parameter, validRequest)),
	...Object.entries(validRequest.body ?? {}).flatMap(listFieldMutations),
	...(route.method === 'GET' ? [] : listPayloadMutations(validRequest))
]
