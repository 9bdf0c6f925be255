import 'reflect-metadata'
import helmet from '@fastify/helmet'
import { NestFactory } from '@nestjs/core'
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify'
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger'
import { AppModule } from './app.module.ts'
import { assertDatabaseMigrated, runWithDatabase } from './database/data-source.ts'
import { ApiExceptionFilter } from './http/api-exception.filter.ts'
import { removeUnusedContentType } from './http/empty-body.ts'
import { UploadLimitInterceptor } from './http/upload-limit.interceptor.ts'
import { ValidationPipe } from './http/validation.pipe.ts'
import { createLogger, createNestLogger } from './platform/logger.ts'
import type { ServerDependencies } from './platform/platform.module.ts'
import { StartupError } from './platform/startup-error.ts'

const MAX_JSON_BODY_BYTES = 256 * 1024
const REQUEST_TIMEOUT_MS = 300_000

const publishOpenApi = (app: NestFastifyApplication): void => {
	const description = new DocumentBuilder()
		.setTitle('Sahra API')
		.setVersion('1.0.0')
		.addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
		.build()
	SwaggerModule.setup('openapi', app, () => SwaggerModule.createDocument(app, description), {
		ui: false,
		raw: ['json'],
		jsonDocumentUrl: 'openapi.json'
	})
}

/** Creates the server and listens on `settings.HOST` and `settings.PORT`. */
export const startServer = async (dependencies: ServerDependencies): Promise<NestFastifyApplication> => {
	const { settings } = dependencies
	await runWithDatabase(settings.DATABASE_URL, assertDatabaseMigrated)

	const logger = createLogger(settings)
	const exceptionFilter = new ApiExceptionFilter()
	const adapter = new FastifyAdapter({
		bodyLimit: MAX_JSON_BODY_BYTES,
		requestTimeout: REQUEST_TIMEOUT_MS,
		trustProxy: settings.TRUSTED_PROXIES,
		// The router rejects a malformed URL or an overlong path parameter before Nest sees the request.
		frameworkErrors: exceptionFilter.sendError.bind(exceptionFilter)
	})
	adapter.getInstance().addHook('onRequest', removeUnusedContentType)
	// The route pattern is logged instead of the URL, which can contain tokens and search text.
	adapter.getInstance().addHook('onResponse', (request, reply, done) => {
		const durationMs = Math.round(reply.elapsedTime)
		logger.info(
			{ method: request.method, route: request.routeOptions.url, status: reply.statusCode, durationMs },
			'request'
		)
		done()
	})

	const app = await NestFactory.create<NestFastifyApplication>(AppModule.register(dependencies), adapter, {
		logger: createNestLogger(logger),
		abortOnError: false
	})
	await app.register(helmet)
	app.useGlobalPipes(new ValidationPipe())
	app.useGlobalFilters(exceptionFilter)
	app.useGlobalInterceptors(new UploadLimitInterceptor())
	publishOpenApi(app)
	await app.init()
	await app.listen(settings.PORT, settings.HOST).catch((error: NodeJS.ErrnoException) => {
		const reason = error.code === 'EADDRINUSE' ? 'the port is in use' : error.message
		throw new StartupError(`Cannot listen on ${settings.HOST}:${settings.PORT} (${reason}). Check HOST and PORT.`)
	})
	return app
}
