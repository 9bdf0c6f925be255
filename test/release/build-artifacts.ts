import { execFileSync } from 'node:child_process'
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import path from 'node:path'

export const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..')
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.output/release')
const HERMESC_PATHS = { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' }

const resolvePath = (...segments) => path.resolve(ROOT_DIRECTORY, ...segments)

const runCommand = (workspace, command, ...commandArguments) =>
	execFileSync(command, commandArguments, { cwd: resolvePath(workspace), stdio: 'inherit' })

function createEmptyDirectory(directory) {
	rmSync(directory, { recursive: true, force: true })
	mkdirSync(directory, { recursive: true })
	return directory
}

/** Returns `{path, code, sourcePaths}` for each script in `directory`. `sourcePaths` come from its source map. */
function readScripts(directory) {
	const scriptPaths = readdirSync(directory, { recursive: true })
		.filter(name => name.endsWith('.js'))
		.map(name => path.join(directory, name))
	return scriptPaths.map(scriptPath => {
		const mapPath = `${scriptPath}.map`
		const sources = existsSync(mapPath) ? JSON.parse(readFileSync(mapPath, 'utf8')).sources : []
		return {
			path: path.relative(ROOT_DIRECTORY, scriptPath),
			code: readFileSync(scriptPath, 'utf8'),
			sourcePaths: sources.map(source => path.relative(ROOT_DIRECTORY, path.resolve(path.dirname(mapPath), source)))
		}
	})
}

/** Builds the production Metro bundle of `platform` and compiles it to Hermes bytecode. */
export function buildApp(platform) {
	const directory = createEmptyDirectory(path.join(OUTPUT_DIRECTORY, platform))
	const bundlePath = path.join(directory, 'index.js')
	// Gradle and Xcode do not minify a bundle for Hermes either.
	const bundleOptions = [`--platform=${platform}`, '--entry-file=index.js', '--dev=false', '--minify=false']
	const outputOptions = [`--bundle-output=${bundlePath}`, `--sourcemap-output=${bundlePath}.map`]
	runCommand('app', 'npx', 'react-native', 'bundle', ...bundleOptions, ...outputOptions, `--assets-dest=${directory}`)

	const hermescPath = resolvePath('node_modules/hermes-compiler/hermesc', HERMESC_PATHS[process.platform])
	runCommand('app', hermescPath, '-emit-binary', '-O', '-w', '-out', path.join(directory, 'index.hbc'), bundlePath)
	return readScripts(directory)
}

/** Runs the build script of a workspace that compiles to `dist` with source maps. */
export function buildWorkspace(workspace) {
	const directory = createEmptyDirectory(resolvePath(workspace, 'dist'))
	runCommand(workspace, 'npm', 'run', '--silent', 'build', '--', '--sourceMap')
	return readScripts(directory)
}

/** Builds outside console/dist, because the server would publish the source maps from there. */
export function buildConsole() {
	const directory = path.join(OUTPUT_DIRECTORY, 'console')
	const buildOptions = ['--sourcemap', '--logLevel=warn', '--emptyOutDir', `--outDir=${directory}`]
	runCommand('console', 'npm', 'run', '--silent', 'build', '--', ...buildOptions)
	return readScripts(directory)
}
