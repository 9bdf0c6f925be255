@font-face {
	font-family: 'IBMPlexSansArabic';
	src: url('../../app/src/assets/fonts/IBMPlexSansArabic.ttf');
}

@font-face {
	font-family: 'IBMPlexSansArabic-Medm';
	src: url('../../app/src/assets/fonts/IBMPlexSansArabic-Medm.ttf');
}

@font-face {
	font-family: 'IBMPlexSansArabic-SmBld';
	src: url('../../app/src/assets/fonts/IBMPlexSansArabic-SmBld.ttf');
}

@font-face {
	font-family: 'IBMPlexSansArabic-Bold';
	src: url('../../app/src/assets/fonts/IBMPlexSansArabic-Bold.ttf');
}

html,
body,
#root {
	height: 100%;
	margin: 0;
	overflow: hidden;
}

#root {
	display: flex;
	flex-direction: column;
}

* {
	scrollbar-width: none;
}

/*
 * React Navigation's web build hides a covered screen with an inline `display: none`. FlashList then measures its rows
 * as 0 high and renders all of them, which freezes the page. A covered screen keeps its layout, as it does on a phone.
 */
#root div[style*='display: none'] {
	display: flex !important;
	visibility: hidden;
}
