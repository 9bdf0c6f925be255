import { randomBytes } from 'node:crypto'
import { existsSync } from 'node:fs'
import { readFile } from 'node:fs/promises'
import path from 'node:path'
import fastifyStatic from '@fastify/static'
import { Inject, Injectable, Logger, type OnModuleInit } from '@nestjs/common'
import { HttpAdapterHost } from '@nestjs/core'
import type { FastifyInstance } from 'fastify'
import { type Settings, SETTINGS } from '../settings/settings.ts'

const DEFAULT_DIRECTORY = path.join(import.meta.dirname, '../../../console/dist')
/** Must equal `html.cspNonce` in console/vite.config.ts. */
const NONCE_PLACEHOLDER = 'CSP_NONCE'

/** Imported posters can be on any HTTPS host. Material UI's generated style elements carry `nonce`. */
const createContentSecurityPolicy = (nonce: string): string =>
	[
		`default-src 'none'`,
		`script-src 'self'`,
		`style-src 'self' 'nonce-${nonce}'`,
		`img-src 'self' https:`,
		`font-src 'self'`,
		`connect-src 'self'`,
		`base-uri 'none'`,
		`form-action 'none'`,
		`frame-ancestors 'none'`
	].join('; ')

/** Serves the built console under /console. Its routes are URL fragments, so it has a single page. */
@Injectable()
export class ConsoleFiles implements OnModuleInit {
	constructor(
		@Inject(SETTINGS) private readonly settings: Settings,
		private readonly adapterHost: HttpAdapterHost
	) {}

	onModuleInit(): void {
		const directory = path.resolve(this.settings.CONSOLE_DIRECTORY ?? DEFAULT_DIRECTORY)
		const pagePath = path.join(directory, 'index.html')
		if (!existsSync(pagePath)) {
			new Logger(ConsoleFiles.name).log(`${pagePath} does not exist, so /console is not served. Run: npm run build`)
			return
		}

		const fastify = this.adapterHost.httpAdapter.getInstance<FastifyInstance>()
		// Vite puts a content hash in the name of every asset.
		fastify.register(fastifyStatic, {
			root: path.join(directory, 'assets'),
			prefix: '/console/assets/',
			wildcard: false,
			maxAge: '1y',
			immutable: true
		})
		fastify.get('/console', (_request, reply) => reply.redirect('/console/'))
		fastify.get('/console/', async (_request, reply) => {
			const nonce = randomBytes(16).toString('base64')
			const page = await readFile(pagePath, 'utf8')
			return reply
				.type('text/html; charset=utf-8')
				.headers({ 'Cache-Control': 'no-store', 'Content-Security-Policy': createContentSecurityPolicy(nonce) })
				.send(page.replaceAll(NONCE_PLACEHOLDER, nonce))
		})
	}
}
