import { createTransport } from 'nodemailer'
import type { Settings } from '../settings/settings.ts'
import type { MailSender } from './mail-sender.ts'

const SMTP_TIMEOUT_MS = 10_000

export const createSmtpMailSender = (settings: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): MailSender => {
	const transport = createTransport({
		url: settings.SMTP_URL,
		connectionTimeout: SMTP_TIMEOUT_MS,
		greetingTimeout: SMTP_TIMEOUT_MS,
		socketTimeout: SMTP_TIMEOUT_MS
	})
	return {
		sendMail: async message => {
			// The object form prevents nodemailer from parsing `to` as an address list.
			await transport.sendMail({ ...message, from: settings.MAIL_FROM, to: { name: '', address: message.to } })
		}
	}
}
