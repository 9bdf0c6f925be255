const path = require('node:path')
const { paths } = require('./tsconfig.json').compilerOptions

/** The `@` aliases of tsconfig.json as absolute directories, for Babel and Vite. */
module.exports = Object.fromEntries(
	Object.entries(paths).map(([alias, [target]]) => [
		alias.replace('/*', ''),
		path.join(__dirname, target.replace('/*', ''))
	])
)
