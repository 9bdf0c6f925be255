import { Controller, Get, Header, Param, Post, Query, UseInterceptors } from '@nestjs/common'
import { NoFilesInterceptor } from '@nestjs/platform-fastify/multipart'
import { type IdParams, idParamsSchema, languageSchema } from '@sahra/contract'
import { z } from 'zod'
import { Endpoint } from '../../http/endpoint.decorator.ts'
import { renderTitleLinkPage } from './digest-pages.ts'
import {
	DigestSubscriptionService,
	type UnsubscribeParams,
	unsubscribeParamsSchema
} from './digest-subscription.service.ts'

const HTML_CONTENT_TYPE = 'text/html; charset=utf-8'
const htmlPageSchema = z.string().describe('An HTML page')
const languageQuerySchema = z.object({ language: languageSchema.default('ar') })

/** The pages that the digest e-mail links to. */
@Controller('digest')
export class DigestController {
	constructor(private readonly subscription: DigestSubscriptionService) {}

	@Get('titles/:id')
	@Header('Content-Type', HTML_CONTENT_TYPE)
	@Endpoint({ access: 'public', summary: 'A page that opens a title in the app', response: htmlPageSchema })
	renderTitleLink(
		@Param({ schema: idParamsSchema }) { id }: IdParams,
		@Query({ schema: languageQuerySchema }) { language }: z.infer<typeof languageQuerySchema>
	): string {
		return renderTitleLinkPage(language, id)
	}

	@Get('unsubscribe/:userId/:signature')
	@Header('Content-Type', HTML_CONTENT_TYPE)
	@Endpoint({ access: 'public', summary: 'A page that asks before stopping the digest', response: htmlPageSchema })
	renderConfirmation(@Param({ schema: unsubscribeParamsSchema }) params: UnsubscribeParams): Promise<string> {
		return this.subscription.renderConfirmation(params)
	}

	/** RFC 8058 lets the mail client send either a multipart or a URL-encoded body. */
	@Post('unsubscribe/:userId/:signature')
	@UseInterceptors(NoFilesInterceptor({ limits: { fields: 5, fieldSize: 1024 } }))
	@Header('Content-Type', HTML_CONTENT_TYPE)
	@Endpoint({ access: 'public', summary: 'Stop the weekly digest', response: htmlPageSchema })
	unsubscribeUser(@Param({ schema: unsubscribeParamsSchema }) params: UnsubscribeParams): Promise<string> {
		return this.subscription.unsubscribeUser(params)
	}
}
