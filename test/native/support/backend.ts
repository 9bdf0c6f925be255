import axios from 'axios'
import { Platform } from 'react-native'

const backend = JSON.parse(process.env.TEST_BACKENDS)[Platform.OS]

export const { apiUrl, expertSession } = backend

/** Calls the real API as the demo Expert. */
export const expertApi = axios.create({
	baseURL: apiUrl,
	headers: { Authorization: `Bearer ${expertSession.sessionToken}` }
})

export async function fetchSignInCode(email) {
	const { data: messages } = await axios.get(`${backend.inboxUrl}/messages`, { params: { to: email } })
	return messages[0].text.match(/\d{6}/)[0]
}
