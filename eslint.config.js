import js from '@eslint/js'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import typescript from 'typescript-eslint'

const BROWSER_GLOBALS = ['window', 'document', 'localStorage', 'sessionStorage', 'navigator', 'location', 'indexedDB']

/** Forbids the files matching `files` from importing out of the top-level `directories`. */
const restrictImports = (files, directories) => ({
	files,
	rules: {
		'no-restricted-imports': [
			'error',
			{
				patterns: [
					{
						regex: `^((\\.\\./)+(${directories.join('|')})/|@sahra/(app|server|console))`,
						message: 'Imports run one way: dev, test, bench -> app, server, console -> contract.'
					}
				]
			}
		]
	}
})

export default defineConfig(
	globalIgnores(['**/dist', '.output', 'app/android', 'app/ios']),
	js.configs.recommended,
	{ files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
	{ files: ['test/native/**'], languageOptions: { globals: globals.jest } },
	{
		files: ['**/*.{ts,tsx}'],
		extends: [typescript.configs.recommended],
		rules: { eqeqeq: 'error' }
	},
	{
		files: ['{app,server,console,contract}/src/**/*.{ts,tsx}', '{dev,bench}/**/*.{ts,tsx}'],
		extends: [typescript.configs.recommendedTypeCheckedOnly],
		languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
		rules: {
			'@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
			'@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }]
		}
	},
	{
		files: ['**/*.{ts,tsx}'],
		rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] }
	},
	{
		files: ['{app,console}/src/**/*.{ts,tsx}'],
		plugins: { 'react-hooks': reactHooks },
		rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error', 'no-console': 'error' }
	},
	{
		files: ['app/src/**/*.{ts,tsx}'],
		rules: {
			'no-restricted-globals': ['error', ...BROWSER_GLOBALS],
			'no-restricted-syntax': [
				'error',
				{
					selector: 'Property[key.name=/^(margin|padding|border(Top|Bottom)?)(Left|Right)/]',
					message: 'Use the Start or End property so that the layout mirrors in Arabic.'
				}
			]
		}
	},
	restrictImports(['app/**'], ['dev', 'test', 'bench', 'server/src', 'console/src']),
	restrictImports(['server/**'], ['dev', 'test', 'bench', 'app/src', 'console/src']),
	restrictImports(['console/**'], ['dev', 'test', 'bench', 'app/src', 'server/src']),
	restrictImports(['contract/**'], ['dev', 'test', 'bench', 'app/src', 'server/src', 'console/src'])
)
