export interface MailMessage {
	to: string
	subject: string
	text: string
	html?: string
	headers?: Record<string, string>
}

export abstract class MailSender {
	abstract sendMail(message: MailMessage): Promise<void>
}
