import { createPhoneSchema } from '@sahra/contract'
import { expect, test } from 'vitest'

test.for([
	['EG', '0100 123 4567', '+201001234567'],
	['SA', '٠٥١٢٣٤٥٦٧٨', '+966512345678'],
	['AE', '050-123-4567', '+971501234567'],
	['QA', '3312 3456', '+97433123456'],
	['BH', '36001234', '+97336001234'],
	['KW', '500 12345', '+96550012345'],
	['JO', '\u202A+962 (0)79 012 3456\u202C', '+962790123456'],
	['LB', '03 123 456', '+9613123456'],
	['OM', '92123456', '+96892123456'],
	['SA', '0020 100 123 4567', '+201001234567']
])('in %s, "%s" is the number %s', ([country, text, expectedPhone]) => {
	expect(createPhoneSchema(country).parse(text)).toBe(expectedPhone)
})

test.for([
	['a landline', '06 200 1234'],
	['an incomplete number', '079 012'],
	['a number from another country', '+447400123456'],
	['a number followed by text', '0790123456@example.com'],
	['an empty field', '']
])('%s is refused', ([, text]) => {
	expect(createPhoneSchema('JO').safeParse(text).success).toBe(false)
})
