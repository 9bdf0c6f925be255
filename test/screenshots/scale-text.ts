/**
 * Runs in the page and emulates the phone's text size setting, which react-native-web ignores.
 * The two props that limit scaling are not rendered to the DOM, so they are read from React's fiber tree.
 */
export function scaleText(scale) {
	const getMaxScale = element => {
		const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber'))
		for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
			const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {}
			if (allowFontScaling === false) return 1
			if (maxFontSizeMultiplier) return maxFontSizeMultiplier
		}
		return scale
	}

	for (const element of document.querySelectorAll('[dir=auto]:not([data-scaled])')) {
		const factor = Math.min(scale, getMaxScale(element))
		if (factor === 1) continue
		const { fontSize, lineHeight } = getComputedStyle(element)
		element.style.fontSize = `${parseFloat(fontSize) * factor}px`
		element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`
		element.dataset.scaled = 'true'
	}
}
