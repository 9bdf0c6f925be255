import { hash, randomUUID } from 'node:crypto'
import { jwtVerify, SignJWT } from 'jose'
import { BUNDLE_ID, createKeyPair, startVendorServer } from './vendor-server.ts'

const ISSUER = 'https://appleid.apple.com'
const TEAM_ID = 'TEAM123456'
const SIGNING_KEY_ID = 'apple-key'

/** Stands in for appleid.apple.com: its key set, code exchange and token revocation. */
export async function startAppleId() {
	const signingKeys = createKeyPair('rsa')
	const clientKeys = createKeyPair('ec')
	const grantsByCode = new Map()
	const revokedTokens = []

	const verifyClientSecret = async ({ body }) => {
		await jwtVerify(body.client_secret, clientKeys.publicKey, { issuer: TEAM_ID, subject: BUNDLE_ID, audience: ISSUER })
	}

	const server = await startVendorServer(routes => {
		routes.get('/auth/keys', () => ({
			keys: [{ ...signingKeys.publicKey.export({ format: 'jwk' }), kid: SIGNING_KEY_ID, alg: 'RS256', use: 'sig' }]
		}))
		routes.post('/auth/token', { preHandler: verifyClientSecret }, async ({ body }, reply) => {
			const grant = grantsByCode.get(body.code)
			grantsByCode.delete(body.code)
			return grant ?? reply.code(400).send({ error: 'invalid_grant' })
		})
		routes.post('/auth/revoke', { preHandler: verifyClientSecret }, async ({ body }) => {
			revokedTokens.push(body.token)
		})
	})

	/** Returns what the device sends after Apple's sheet. `claims` override those of the identity token. */
	async function issueCredential(claims = {}, signingKey = signingKeys.privateKey) {
		const nonce = randomUUID()
		const authorizationCode = randomUUID()
		const payload = {
			iss: ISSUER,
			aud: BUNDLE_ID,
			sub: randomUUID(),
			exp: Math.floor(Date.now() / 1000) + 600,
			nonce: hash('sha256', nonce),
			...claims
		}
		const identityToken = await new SignJWT(payload)
			.setProtectedHeader({ alg: 'RS256', kid: SIGNING_KEY_ID })
			.sign(signingKey)
		grantsByCode.set(authorizationCode, { id_token: identityToken, refresh_token: `refresh-${payload.sub}` })
		return { identityToken, authorizationCode, nonce }
	}

	const environment = {
		APPLE_ID_URL: server.url,
		APPLE_SIGN_IN_BUNDLE_ID: BUNDLE_ID,
		APPLE_SIGN_IN_TEAM_ID: TEAM_ID,
		APPLE_SIGN_IN_KEY_ID: 'KEY1234567',
		APPLE_SIGN_IN_PRIVATE_KEY: clientKeys.privatePem
	}
	return { ...server, environment, issueCredential, revokedTokens }
}
