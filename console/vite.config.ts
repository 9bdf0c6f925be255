import react from '@vitejs/plugin-react'
import { defaultClientConditions, defineConfig } from 'vite'

const DEV_API_URL = 'http://127.0.0.1:3000'
/** react-admin and Material UI make one bundle of about 1.3 MB, which the browser caches until the next release. */
const BUNDLE_SIZE_WARNING_KB = 1600

export default defineConfig({
	root: import.meta.dirname,
	base: '/console/',
	cacheDir: '../node_modules/.vite/console',
	plugins: [react()],
	resolve: { conditions: ['sahra-source', ...defaultClientConditions] },
	server: {
		host: '127.0.0.1',
		port: 5174,
		strictPort: true,
		proxy: { '^/(console/api/|auth/|me$)': DEV_API_URL }
	},
	// The server replaces the nonce in each response. Its Content-Security-Policy allows no data: URLs.
	html: { cspNonce: 'CSP_NONCE' },
	build: { assetsInlineLimit: 0, chunkSizeWarningLimit: BUNDLE_SIZE_WARNING_KB }
})
