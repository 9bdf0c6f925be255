/** PostScript names, which equal the file names, so one value works on iOS and Android. */
export const FONTS = {
	regular: 'IBMPlexSansArabic',
	medium: 'IBMPlexSansArabic-Medm',
	semiBold: 'IBMPlexSansArabic-SmBld',
	bold: 'IBMPlexSansArabic-Bold'
}

/** Line heights are at least 1.5 x the font size, below which Arabic marks are clipped. */
export const TEXT_VARIANTS = {
	display: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 42 },
	title: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 34 },
	heading: { fontFamily: FONTS.semiBold, fontSize: 18, lineHeight: 28 },
	bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 25 },
	body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 26 },
	label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 22 },
	bodySmall: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 22 },
	captionStrong: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 19 },
	caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 19 }
}
export type TextVariant = keyof typeof TEXT_VARIANTS

export const MAX_FONT_SCALE = 2
