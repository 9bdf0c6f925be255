import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'
import { CatalogueStore } from '../../server/src/catalogue/catalogue.store.ts'
import { MailSender } from '../../server/src/mail/mail-sender.ts'
import { DigestGenerator } from '../../server/src/notifications/digest/digest-generator.ts'
import { DigestMailer, MAIL_RETRY_DELAY_MS } from '../../server/src/notifications/digest/digest-mailer.ts'
import { createNoticeFixtures } from '../support/notifications.ts'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const { createSubscriber, listNotices } = createNoticeFixtures(server)

const WEDNESDAY = '2027-01-06T17:00:00+03:00'
const THURSDAY = '2027-01-07T17:00:00+03:00'
const NEXT_THURSDAY = '2027-01-14T17:00:00+03:00'

const title = await server.fixtures.createTitle({ titleAr: 'الأرض', titleEn: '<b>The Land</b>', genres: ['drama'] })
await server.fixtures.createOffer({ titleId: title.id })
await server.fixtures.createReview({ titleId: title.id, criticId: (await server.fixtures.createCritic()).id })

beforeEach(() => server.clock.setTime(WEDNESDAY))
afterEach(() => server.dataSource.query('DELETE FROM users'))

const listMails = client => server.inbox.listMessages(client.user.email)
const sendDueMails = () => server.app.get(DigestMailer).sendDueMails()

async function removeOtherTitles() {
	await server.dataSource.query('UPDATE titles SET removed_at = now() WHERE id <> $1', [title.id])
	await server.app.get(CatalogueStore).applyChanges()
}

async function runDigestJobs(time = THURSDAY) {
	server.clock.setTime(time)
	await server.app.get(DigestGenerator).generateDigests()
	await sendDueMails()
}

describe('the weekly digest', () => {
	test('arrives as a notice with the user’s picks', async () => {
		const client = await createSubscriber()
		await runDigestJobs()
		expect(await listNotices(client)).toMatchObject([{ kind: 'digest', titleId: null, titles: [{ id: title.id }] }])
	})

	test('arrives as a right-to-left e-mail in Arabic', async () => {
		const client = await createSubscriber({ language: 'ar' })
		await runDigestJobs()
		const [mail] = listMails(client)
		expect(mail.subject).toBe('اختياراتك لهذا الأسبوع')
		expect(mail.html).toContain('<html lang="ar" dir="rtl">')
		expect(mail.text).toContain('الأرض')
	})

	test('escapes markup in a title’s name', async () => {
		const client = await createSubscriber()
		await runDigestJobs()
		expect(listMails(client)[0].html).toContain('&lt;b&gt;The Land&lt;/b&gt;')
	})

	test('links each title to a page that opens the app', async () => {
		const client = await createSubscriber()
		await runDigestJobs()
		const [path] = listMails(client)[0].text.match(/\/digest\/titles\/\S+/)
		expect((await server.anonymous.get(path)).body).toContain(`href="sahra://title/${title.id}"`)
	})

	test('is sent once by concurrent and repeated runs', async () => {
		const client = await createSubscriber()
		await Promise.all([runDigestJobs(), runDigestJobs()])
		await runDigestJobs('2027-01-08T12:00:00+03:00')
		expect(await listNotices(client)).toHaveLength(1)
		expect(listMails(client)).toHaveLength(1)
	})

	test('is sent again the next week', async () => {
		const client = await createSubscriber()
		await runDigestJobs()
		await runDigestJobs(NEXT_THURSDAY)
		expect(listMails(client)).toHaveLength(2)
	})

	test('leads with a title that last week’s digest did not contain', async ({ onTestFinished }) => {
		const client = await createSubscriber()
		for (let index = 0; index < 5; index++)
			await server.fixtures.createOffer({ titleId: (await server.fixtures.createTitle()).id })
		onTestFinished(removeOtherTitles)
		await runDigestJobs()
		await runDigestJobs(NEXT_THURSDAY)
		const [thisWeek, lastWeek] = await listNotices(client)
		const { body } = await (await server.createSession(client.user.id)).get(`/notices/${lastWeek.id}`)
		expect(body.titles.map(({ id }) => id)).not.toContain(thisWeek.titles[0].id)
	})

	test('is not sent to a Free user', async () => {
		const client = await server.createClient()
		await runDigestJobs()
		expect(await listNotices(client)).toEqual([])
	})

	test('is not sent when there is nothing to recommend', async () => {
		const client = await createSubscriber()
		await server.fixtures.createLibraryEntry({ userId: client.user.id, titleId: title.id, watched: true })
		await runDigestJobs()
		expect(await listNotices(client)).toEqual([])
	})

	test('reaches an account without an e-mail address as a notice', async () => {
		const client = await createSubscriber({ email: null, phone: '+966500000001' })
		await runDigestJobs()
		expect(await listNotices(client)).toHaveLength(1)
	})

	test('is mailed after an SMTP failure once the retry delay has passed', async () => {
		const client = await createSubscriber()
		vi.spyOn(server.app.get(MailSender), 'sendMail').mockRejectedValueOnce(new Error('SMTP connection refused'))
		await runDigestJobs()
		expect(listMails(client)).toHaveLength(0)
		server.clock.advanceTime(MAIL_RETRY_DELAY_MS)
		await sendDueMails()
		expect(listMails(client)).toHaveLength(1)
	})
})

describe('unsubscribing', () => {
	/** Mails a digest to a new subscriber and returns the path in its List-Unsubscribe header. */
	async function receiveDigest() {
		const client = await createSubscriber()
		await runDigestJobs()
		const [, url] = listMails(client)[0].headers['list-unsubscribe'].match(/<(\S+)>/)
		return { client, path: new URL(url).pathname }
	}

	test('is advertised as one-click', async () => {
		const { client } = await receiveDigest()
		expect(listMails(client)[0].headers['list-unsubscribe-post']).toBe(
			'List-Unsubscribe-Post: List-Unsubscribe=One-Click'
		)
	})

	test.for([
		['URL-encoded', URLSearchParams],
		['multipart', FormData]
	])('by a %s POST stops the digest', async ([, BodyType]) => {
		const { client, path } = await receiveDigest()
		const body = new BodyType()
		body.set('List-Unsubscribe', 'One-Click')
		const response = await fetch(server.url + path, { method: 'POST', body })
		await runDigestJobs(NEXT_THURSDAY)
		expect(response.status).toBe(200)
		expect(listMails(client)).toHaveLength(1)
	})

	test('by GET only shows a confirmation form', async () => {
		const { client, path } = await receiveDigest()
		const page = await server.anonymous.get(path)
		await runDigestJobs(NEXT_THURSDAY)
		expect(page.body).toContain('<form method="post">')
		expect(listMails(client)).toHaveLength(2)
	})

	test('refuses one user’s signature for another user', async () => {
		const { client, path } = await receiveDigest()
		const otherClient = await createSubscriber()
		expect((await server.anonymous.post(path.replace(client.user.id, otherClient.user.id))).status).toBe(404)
	})
})
