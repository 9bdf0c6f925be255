import { defineConfig } from 'vitest/config'
import appAliases from './app/aliases.js'

const DATABASE_SETUP = 'test/support/database-setup.ts'
const PREVIEW_SETUP = 'test/support/preview-setup.ts'

const createProject = (name, options) => ({
	extends: true,
	test: { name, include: [`test/${name}/**/*.test.ts`], ...options }
})

export default defineConfig({
	resolve: { alias: appAliases },
	ssr: { resolve: { conditions: ['sahra-source', 'node'] } },
	test: {
		execArgv: ['--import', new URL('./test/support/child-process-loader.js', import.meta.url).href],
		testTimeout: 90_000,
		hookTimeout: 180_000,
		expect: { poll: { timeout: 20_000 } },
		projects: [
			createProject('unit'),
			createProject('api', { globalSetup: [DATABASE_SETUP] }),
			createProject('browser', { globalSetup: [DATABASE_SETUP, PREVIEW_SETUP] }),
			createProject('screenshots', { globalSetup: [DATABASE_SETUP, PREVIEW_SETUP] })
		]
	}
})
