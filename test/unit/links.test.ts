import { isSafeDeepLink, isWebUrl } from '@sahra/contract'
import { expect, test } from 'vitest'

test.for(['nflx://title/t42', 'shahid://', 'https://shahid.example/ar/مسلسل?t=90'])('%s is a safe deep link', url => {
	expect(isSafeDeepLink(url)).toBe(true)
})

test.for([
	'javascript:alert(1)',
	'JaVaScRiPt://%0Aalert(1)',
	' javascript://x',
	'java\nscript://x',
	'file:///etc/hosts',
	'data:text/html,x',
	'intent://x#Intent;end',
	'//example.com',
	''
])('%j is rejected as a deep link and as a web address', url => {
	expect([isSafeDeepLink(url), isWebUrl(url)]).toEqual([false, false])
})
