import { once } from 'node:events'
import { createServer, type Server } from 'node:http'
import type { AddressInfo } from 'node:net'
import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'

export const LOOPBACK_HOST = '127.0.0.1'

export interface InboxMessage {
	to: string
	subject: string
	text: string
	html: string
	/** Raw header lines by lower-case name. */
	headers: Record<string, string>
}

export interface Inbox {
	smtpUrl: string
	/** Lists the messages to `recipient`, or all messages, newest first. */
	listMessages: (recipient?: string | null) => InboxMessage[]
	close: () => Promise<void>
}

/** Starts an SMTP server on a free loopback port that keeps every message in memory. */
export const startInbox = async (onMessage?: (message: InboxMessage) => void): Promise<Inbox> => {
	const messages: InboxMessage[] = []
	const smtpServer = new SMTPServer({
		disabledCommands: ['AUTH', 'STARTTLS'],
		disableReverseLookup: true,
		onData: (stream, { envelope }, callback) => {
			simpleParser(stream).then(mail => {
				const headers = Object.fromEntries(mail.headerLines.map(({ key, line }) => [key, line]))
				for (const { address } of envelope.rcptTo) {
					const message = {
						to: address,
						subject: mail.subject ?? '',
						text: mail.text ?? '',
						html: mail.html || '',
						headers
					}
					messages.unshift(message)
					onMessage?.(message)
				}
				callback()
			}, callback)
		}
	})
	await once(smtpServer.listen(0, LOOPBACK_HOST), 'listening')

	return {
		smtpUrl: `smtp://${LOOPBACK_HOST}:${(smtpServer.server.address() as AddressInfo).port}`,
		listMessages: recipient => messages.filter(message => !recipient || message.to === recipient.toLowerCase()),
		close: () => new Promise(resolve => smtpServer.close(resolve))
	}
}

/** Serves `GET /messages?to=` as JSON, and every other path as a plain-text listing. */
export const serveInbox = async (inbox: Inbox, port: number): Promise<Server> => {
	const server = createServer((request, response) => {
		const { pathname, searchParams } = new URL(request.url ?? '/', `http://${LOOPBACK_HOST}`)
		const messages = inbox.listMessages(searchParams.get('to'))
		if (pathname === '/messages') {
			response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(messages))
			return
		}
		const listing = messages
			.map(({ to, subject, text }) => `To: ${to}\nSubject: ${subject}\n\n${text}`)
			.join('\n\n---\n\n')
		response
			.writeHead(200, { 'content-type': 'text/plain; charset=utf-8', refresh: '5' })
			.end(listing || 'No mail yet.')
	})
	await once(server.listen(port, LOOPBACK_HOST), 'listening')
	return server
}
