import path from 'node:path'
import ts from 'typescript'

/** TypeScript's `lib` files for the browser, and for language features beyond React Native's tsconfig. */
const UNSUPPORTED_DECLARATION_PATTERN =
	/\/@types\/node\/|\/lib\.(dom|webworker|esnext|es202[3-9]|es2022\.(intl|regexp)|es2021\.intl|es\d+\.sharedmemory)\./
/** React Native's tsconfig declares these, but Hermes lacks them or implements them on one platform only. */
const UNSUPPORTED_NAMES = [
	'FinalizationRegistry',
	'Intl.DisplayNames',
	'Intl.Locale',
	'Intl.NumberFormat.formatToParts',
	'Intl.RelativeTimeFormat'
]

function isUnsupportedSymbol(checker, symbol) {
	const fileNames = symbol.declarations?.map(declaration => declaration.getSourceFile().fileName) ?? []
	if (fileNames.length === 0) return false
	return (
		fileNames.every(fileName => UNSUPPORTED_DECLARATION_PATTERN.test(fileName)) ||
		UNSUPPORTED_NAMES.includes(checker.getFullyQualifiedName(symbol))
	)
}

export function createProgram(tsconfigPath) {
	const { config } = ts.readConfigFile(tsconfigPath, ts.sys.readFile)
	const { fileNames, options } = ts.parseJsonConfigFileContent(config, ts.sys, path.dirname(tsconfigPath))
	return ts.createProgram(fileNames, options)
}

/**
 * Returns one message for each use of a built-in that Hermes lacks in the first-party files of `program`.
 * The type check alone misses them, because any dependency's types can add a `lib` file to the program.
 */
export function findUnsupportedBuiltIns(program) {
	const checker = program.getTypeChecker()
	const problems = []

	function visitNode(node) {
		if (ts.isTypeNode(node)) return
		const symbol = ts.isIdentifier(node) && checker.getSymbolAtLocation(node)
		if (symbol && isUnsupportedSymbol(checker, symbol)) {
			const file = node.getSourceFile()
			const { line } = file.getLineAndCharacterOfPosition(node.getStart())
			problems.push(`${file.fileName}:${line + 1} uses ${node.text}, which Hermes does not provide`)
		}
		ts.forEachChild(node, visitNode)
	}

	for (const file of program.getSourceFiles()) if (!file.fileName.includes('/node_modules/')) visitNode(file)
	return problems
}
