import { Logo } from '@components/atoms/Logo'
import { render, screen } from '@testing-library/react-native'
import { createElement } from 'react'
import { Path } from 'react-native-svg'
import { parseXmlFile } from '../support/project-files'

test("the icons' source file has the same shapes and colors as the in-app logo", () => {
	render(createElement(Logo, { size: 100 }))

	const logoPaths = screen.UNSAFE_getAllByType(Path).map(({ props: { d, fill } }) => ({ d, fill }))

	expect(parseXmlFile('assets/mark.svg').svg.path).toMatchObject(logoPaths)
})
