import { spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { findDevelopmentCode } from '../../release/development-code'
import { createProgram, findUnsupportedBuiltIns } from '../../release/hermes-built-ins'
import { readAppFile, resolveAppPath } from '../support/project-files'

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'sahra-release-'))

function writeTemporaryFile(name, content) {
	const filePath = path.join(temporaryDirectory, name)
	writeFileSync(filePath, content)
	return filePath
}

afterAll(() => rmSync(temporaryDirectory, { recursive: true }))

describe('the release settings check', () => {
	const LEGAL_SETTINGS = 'PRIVACY_POLICY_URL=https://example.com/privacy\nTERMS_URL=https://example.com/terms\n'

	const writeSettings = apiUrl => writeTemporaryFile('settings.env', `API_URL=${apiUrl}\n${LEGAL_SETTINGS}`)
	const checkSettings = settingsPath =>
		spawnSync(process.execPath, [resolveAppPath('scripts/check-release-settings.mjs')], {
			env: { ENVFILE: settingsPath },
			encoding: 'utf8'
		})

	test('accepts https URLs', () => {
		expect(checkSettings(writeSettings('https://api.example.com'))).toMatchObject({ status: 0, stderr: '' })
	})

	test.each([
		['a cleartext API_URL', () => writeSettings('http://api.example.com'), 'API_URL in'],
		['the unedited example file', () => '.env.example', 'API_URL, PRIVACY_POLICY_URL, TERMS_URL'],
		['a missing file', () => '.env.missing', '.env.missing']
	])('rejects %s', (_name, getSettingsPath, expected) => {
		expect(checkSettings(getSettingsPath())).toMatchObject({ status: 1, stderr: expect.stringContaining(expected) })
	})
})

describe('the development code check', () => {
	const checkBundle = ({ sourcePaths = [], code = '' }) =>
		findDevelopmentCode('app', [{ path: 'index.js', code, sourcePaths: ['app/src/App.tsx', ...sourcePaths] }])

	test.each(['dev/inbox.ts', 'test/support/fake-api.ts'])('rejects a bundle that includes %s', sourcePath => {
		expect(checkBundle({ sourcePaths: [sourcePath] })).toEqual([`index.js contains ${sourcePath}`])
	})

	test.each(['dev/dev-server.ts', 'dev/demo/test-logins.ts'])('rejects the values of %s when they are copied', file => {
		expect(checkBundle({ code: readAppFile(`../${file}`) })).toHaveLength(1)
	})

	test("accepts a dependency's own dev directory", () => {
		expect(checkBundle({ sourcePaths: ['node_modules/library/dev/index.js'] })).toEqual([])
	})

	test('rejects a build without source maps', () => {
		expect(findDevelopmentCode('app', [{ path: 'index.js', code: '', sourcePaths: [] }])).toHaveLength(1)
	})
})

test('the Hermes check reports exactly the built-ins that Hermes lacks', () => {
	const lines = [
		'[1].at(0)',
		'[1].toSorted()',
		'structuredClone(1)',
		'new Intl.RelativeTimeFormat()',
		'new Intl.Collator()'
	]
	writeTemporaryFile('sample.ts', lines.join(';\n'))
	const config = { compilerOptions: { lib: ['es2023', 'webworker'], types: [] }, files: ['sample.ts'] }

	const problems = findUnsupportedBuiltIns(createProgram(writeTemporaryFile('tsconfig.json', JSON.stringify(config))))

	expect(problems.map(problem => problem.match(/uses (\w+)/)[1])).toEqual([
		'toSorted',
		'structuredClone',
		'RelativeTimeFormat'
	])
})
