import type { onRequestHookHandler } from 'fastify'

/** Many clients send Content-Type with every request, and Fastify rejects an empty body that is declared as JSON. */
export const removeUnusedContentType: onRequestHookHandler = ({ headers }, _reply, done) => {
	const hasBody = headers['transfer-encoding'] !== undefined || Number(headers['content-length']) > 0
	if (!hasBody) delete headers['content-type']
	done()
}
