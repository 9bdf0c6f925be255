@font-face {
	font-family: 'IBM Plex Sans Arabic';
	font-weight: 400;
	src: url('@ibm/plex-sans-arabic/fonts/complete/woff2/IBMPlexSansArabic-Regular.woff2') format('woff2');
}

@font-face {
	font-family: 'IBM Plex Sans Arabic';
	font-weight: 600;
	src: url('@ibm/plex-sans-arabic/fonts/complete/woff2/IBMPlexSansArabic-SemiBold.woff2') format('woff2');
}
