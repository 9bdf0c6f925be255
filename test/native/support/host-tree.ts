import { FONTS } from '@theme'
import { StyleSheet } from 'react-native'
import nativeStyleAttributes from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes'

/** Unistyles flattens a style array this many times. A style nested more deeply misses theme changes. */
const UNISTYLES_FLATTEN_DEPTH = 2
const CSS_VALUE_PATTERN = /^-?[\d.]+(px|r?em|v[hw])$|^(calc|var)\(/

function findStyleProblems(styleProp) {
	const style = StyleSheet.flatten(styleProp) ?? {}
	const isBundledFont = Object.values(FONTS).includes(style.fontFamily)
	return [
		...Object.entries(style)
			.filter(([name, value]) => !(name in nativeStyleAttributes) || CSS_VALUE_PATTERN.test(String(value)))
			.map(([name, value]) => `has the browser-only style ${name}: ${value}`),
		style.fontFamily && !isBundledFont && `uses the unbundled font ${style.fontFamily}`,
		// Android would look for a file named <family>_bold and fall back to the system font.
		isBundledFont && style.fontWeight && 'sets fontWeight on a bundled font',
		Array.isArray(styleProp) && styleProp.flat(UNISTYLES_FLATTEN_DEPTH).some(Array.isArray) && 'nests styles too deeply'
	]
}

/** Returns the faults in a rendered tree that a browser tolerates and a phone does not. */
export function findNativeProblems(node) {
	if (Array.isArray(node)) return node.flatMap(findNativeProblems)
	if (node === null || typeof node === 'string') return []

	const rawText = node.type === 'Text' ? undefined : node.children?.find(child => typeof child === 'string')
	const problems = [rawText !== undefined && `has the raw text "${rawText}"`, ...findStyleProblems(node.props.style)]
	return [...problems.filter(Boolean).map(problem => `<${node.type}> ${problem}`), ...findNativeProblems(node.children)]
}
