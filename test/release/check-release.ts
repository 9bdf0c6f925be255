// Builds everything that ships, and fails when a build holds development code or the app needs more than Hermes has.
import path from 'node:path'
import { buildApp, buildConsole, buildWorkspace, ROOT_DIRECTORY } from './build-artifacts.ts'
import { findDevelopmentCode } from './development-code.ts'
import { createProgram, findUnsupportedBuiltIns } from './hermes-built-ins.ts'

const CHECKS = {
	'Android bundle': () => findDevelopmentCode('app', buildApp('android')),
	'iOS bundle': () => findDevelopmentCode('app', buildApp('ios')),
	'Hermes built-ins': () => findUnsupportedBuiltIns(createProgram(path.join(ROOT_DIRECTORY, 'app/tsconfig.json'))),
	'Contract build': () => findDevelopmentCode('contract', buildWorkspace('contract')),
	'Server build': () => findDevelopmentCode('server', buildWorkspace('server')),
	'Console build': () => findDevelopmentCode('console', buildConsole())
}

for (const [name, findProblems] of Object.entries(CHECKS)) {
	const problems = findProblems()
	console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${name}`)
	for (const problem of problems) console.error(`  ${problem}`)
	if (problems.length > 0) process.exitCode = 1
}
