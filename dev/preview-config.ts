import { createRequire } from 'node:module'
import path from 'node:path'
import babel from '@rolldown/plugin-babel'
import react from '@vitejs/plugin-react'
import type { InlineConfig, ProxyOptions } from 'vite'

const appAliases = createRequire(import.meta.url)('../app/aliases.js') as Record<string, string>

const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json']
/** react-native-animatable publishes JSX in .js files. */
const MODULE_TYPES = { '.js': 'jsx' } as const
/** The Unistyles plugin rewrites react-native imports to these modules after Vite's dependency scan. */
const UNISTYLES_COMPONENTS = [
	'ActivityIndicator',
	'Image',
	'Pressable',
	'RefreshControl',
	'ScrollView',
	'Text',
	'TextInput',
	'View'
]

/** The dependency optimizer needs its own instance, because it merges these modules into chunks with other names. */
const createGestureWorkletsPlugin = (): ReturnType<typeof babel> =>
	babel({ include: /react-native-gesture-handler\/.*\.js$/, exclude: [], plugins: ['react-native-worklets/plugin'] })

export const createApiProxy = (apiUrl: string): Record<string, ProxyOptions> => ({
	'/api/': { target: apiUrl, rewrite: url => url.slice('/api'.length) }
})

/** The Vite configuration that renders the app's screens through react-native-web. */
export const createPreviewConfig = (mode: 'development' | 'production'): InlineConfig => {
	const define = { global: 'globalThis', __DEV__: String(mode === 'development') }
	return {
		configFile: false,
		mode,
		logLevel: 'warn',
		root: path.join(import.meta.dirname, 'preview'),
		cacheDir: path.join(import.meta.dirname, '../node_modules/.vite/preview'),
		define,
		resolve: {
			alias: { ...appAliases, 'react-native': 'react-native-web' },
			extensions: EXTENSIONS,
			conditions: ['sahra-source', 'module', 'browser', mode]
		},
		plugins: [
			babel({
				include: /app\/src\/.*\.tsx$/,
				plugins: [['react-native-unistyles/plugin', { root: 'app/src' }], 'react-native-worklets/plugin']
			}),
			createGestureWorkletsPlugin(),
			react()
		],
		optimizeDeps: {
			include: UNISTYLES_COMPONENTS.map(name => `react-native-unistyles/components/native/${name}`),
			rolldownOptions: {
				plugins: [createGestureWorkletsPlugin()],
				resolve: { extensions: EXTENSIONS },
				moduleTypes: MODULE_TYPES,
				transform: { define }
			}
		},
		build: {
			minify: false,
			chunkSizeWarningLimit: Infinity,
			reportCompressedSize: false,
			rolldownOptions: { moduleTypes: MODULE_TYPES }
		}
	}
}
