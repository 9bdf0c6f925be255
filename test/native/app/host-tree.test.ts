import { FONTS } from '@theme'
import { findNativeProblems } from '../support/host-tree'

const createView = (style, children = null) => ({ type: 'View', props: { style }, children })

test.each([
	['raw text', createView({}, ['0'])],
	['browser-only style height', createView({ height: '100vh' })],
	['browser-only style whiteSpace', createView({ whiteSpace: 'nowrap' })],
	['unbundled font', createView({ fontFamily: 'Arial' })],
	['fontWeight', createView({ fontFamily: FONTS.regular, fontWeight: '700' })],
	['nests styles', createView([[[[{ flex: 1 }]]]])]
])('findNativeProblems reports "%s" in a descendant', (expected, node) => {
	expect(findNativeProblems(createView({}, [node]))).toEqual([expect.stringContaining(expected)])
})
