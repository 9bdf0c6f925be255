import { expect, test } from 'vitest'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const client = await server.createClient({ language: 'ar' })
const title = await server.fixtures.createTitle()
const editedAt = '2027-01-01T00:00:00Z'

test.for([
	[{ rating: 6, editedAt }, 'rating: الحد الأقصى للقيمة هو 5'],
	[{ rating: 3.2, editedAt }, 'rating: يجب أن تكون القيمة من مضاعفات 0.5'],
	[{ liked: 'yes', editedAt }, 'liked: القيمة غير صالحة']
])('the edit %j is refused in Arabic', async ([edit, message]) => {
	expect(await client.put(`/library/${title.id}`, edit)).toMatchObject({ status: 422, body: { message } })
})
