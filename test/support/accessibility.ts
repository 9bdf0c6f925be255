import { AxeBuilder } from '@axe-core/playwright'

const MIN_TOUCH_SIZE = 44
/** A switch has the platform's size, and its whole row toggles it. */
const CONTROL_SELECTOR =
	'button, input:not([role=switch]), textarea, [role=button], [role=checkbox], [role=radio], [role=tab], [role=slider], [role=link]'

export async function listSeriousViolations(page) {
	const { violations } = await new AxeBuilder({ page })
		.setLegacyMode()
		.options({ preload: false, resultTypes: ['violations'] })
		.analyze()
	return violations
		.filter(({ impact }) => impact === 'serious' || impact === 'critical')
		.flatMap(({ id, nodes }) =>
			nodes.map(node => `${id}: ${node.html.replace(/ class="[^"]*"/g, '')} ${node.failureSummary}`)
		)
}

/** Lists the names of the visible controls that are smaller than 44 points in either dimension. */
export function listSmallTouchTargets(page) {
	return page.locator(CONTROL_SELECTOR).evaluateAll(
		(controls, minSize) =>
			controls
				.filter(control => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
				.filter(control => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
				.map(control => control.ariaLabel ?? control.textContent),
		MIN_TOUCH_SIZE
	)
}
