import { MAX_STARS } from '@sahra/contract'
import { range } from 'es-toolkit/math'
import type { FC } from 'react'
import { Path } from 'react-native-svg'
import { useUnistyles } from 'react-native-unistyles'
import { MirroredSvg } from './MirroredSvg'

const CELL_SIZE = 24
/** Relative path commands that start at the star's top point and run anticlockwise. */
const LEFT_HALF = 'l-3 6.1l-6.7 1l4.85 4.7l-1.15 6.7l6 -3.15'
const RIGHT_HALF = 'l6 3.15l-1.15 -6.7l4.85 -4.7l-6.7 -1'

const createStarsPath = (value: number): string =>
	range(Math.ceil(value))
		.map(index => `M${(index + 0.5) * CELL_SIZE} 2.5${LEFT_HALF}${value >= index + 1 ? RIGHT_HALF : ''}Z`)
		.join('')

interface Props {
	/** The number of filled stars, in steps of 0.5. */
	value: number
	size: number
	starCount?: number
}

export const Stars: FC<Props> = ({ value, size, starCount = MAX_STARS }) => {
	const { colors } = useUnistyles().theme
	return (
		<MirroredSvg width={size * starCount} height={size} viewBox={`0 0 ${CELL_SIZE * starCount} ${CELL_SIZE}`}>
			{value > 0 && <Path d={createStarsPath(value)} fill={colors.amber} />}
			<Path d={createStarsPath(starCount)} fill='none' stroke={colors.star} strokeWidth={1.3} strokeLinejoin='round' />
		</MirroredSvg>
	)
}
