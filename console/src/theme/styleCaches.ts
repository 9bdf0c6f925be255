import createCache from '@emotion/cache'
import rtlPlugin from '@mui/stylis-plugin-rtl'
import { prefixer } from 'stylis'

const nonce = document.querySelector<HTMLMetaElement>('meta[property=csp-nonce]')?.nonce

/** The right-to-left cache mirrors every physical CSS property. */
export const STYLE_CACHES = {
	ltr: createCache({ key: 'ltr', nonce }),
	rtl: createCache({ key: 'rtl', nonce, stylisPlugins: [prefixer, rtlPlugin] })
}
