import { execFileSync } from 'node:child_process'
import { existsSync, readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { readAppFile, resolveAppPath } from '../support/project-files'

const findPackageDirectory = name =>
	[resolveAppPath('node_modules', name), resolveAppPath('../node_modules', name)].find(existsSync)

const isNativePackage = name => readdirSync(findPackageDirectory(name)).some(fileName => fileName.endsWith('.podspec'))

function listRequiredPeers(name) {
	const manifest = JSON.parse(readFileSync(path.join(findPackageDirectory(name), 'package.json'), 'utf8'))
	return Object.keys(manifest.peerDependencies ?? {}).filter(peer => !manifest.peerDependenciesMeta?.[peer]?.optional)
}

const directDependencies = Object.keys(JSON.parse(readAppFile('package.json')).dependencies)
// npm installs a missing peer automatically, but autolinking sees only the packages that package.json names.
const dependencies = new Set([...directDependencies, ...directDependencies.flatMap(listRequiredPeers)])
const nativeDependencies = [...dependencies].filter(name => name !== 'react-native' && isNativePackage(name))
const config = JSON.parse(execFileSync('npx', ['react-native', 'config'], { cwd: resolveAppPath(), encoding: 'utf8' }))

test.each(nativeDependencies)('%s is autolinked on both platforms', name => {
	expect(config.dependencies[name].platforms).toMatchObject({
		android: { sourceDir: expect.any(String) },
		ios: { podspecPath: expect.any(String) }
	})
})
