import path from 'node:path'

const FORBIDDEN_DIRECTORIES = ['dev', 'test', 'bench']
/** Values that exist only in dev/: the secret, the test logins, the demo catalogue and the default database. */
const FORBIDDEN_TEXT_PATTERN =
	/sahra-development-secret|(free|pro|expert|editor)@sahra\.example|demo-cinema-owl|postgres:postgres@/

/** Returns one message for each trace of development code in `scripts`, which were built from `workspace`. */
export function findDevelopmentCode(workspace, scripts) {
	const sourceDirectory = path.join(workspace, 'src')
	if (!scripts.some(script => script.sourcePaths.some(sourcePath => sourcePath.startsWith(sourceDirectory)))) {
		return [`No source map names a file in ${sourceDirectory}, so the build cannot be checked.`]
	}
	return scripts.flatMap(script => {
		const forbiddenPaths = script.sourcePaths.filter(sourcePath =>
			FORBIDDEN_DIRECTORIES.includes(sourcePath.split(path.sep)[0])
		)
		const forbiddenText = script.code.match(FORBIDDEN_TEXT_PATTERN)?.[0]
		return [...forbiddenPaths, forbiddenText].filter(Boolean).map(finding => `${script.path} contains ${finding}`)
	})
}
