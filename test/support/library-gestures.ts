const STEP_COUNT = 8

/** Drags a finger horizontally across `locator` by `distance` pixels. Returns a function that lifts the finger. */
export async function startSwipe(locator, distance) {
	const page = locator.page()
	const session = await page.context().newCDPSession(page)
	const box = await locator.boundingBox()
	const startX = box.x + (box.width - distance) / 2
	const y = box.y + box.height / 2
	const dispatchTouch = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints })

	await dispatchTouch('touchStart', [{ x: startX, y }])
	for (let step = 1; step <= STEP_COUNT; step++) {
		await dispatchTouch('touchMove', [{ x: startX + (distance * step) / STEP_COUNT, y }])
	}
	return () => dispatchTouch('touchEnd', [])
}
