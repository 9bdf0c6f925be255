import { alpha, type CSSObject, type Theme } from '@mui/material'

export type TintColor = 'primary' | 'success' | 'error' | 'neutral'

/** Coloured text on a translucent background of the same colour, at AA contrast in both modes. */
export const createTintStyle = ({ palette }: Theme, tintColor: TintColor): CSSObject => {
	const color = tintColor === 'neutral' ? palette.text.secondary : palette[tintColor].main
	return { color, backgroundColor: alpha(color, 0.1) }
}
