import { useEffect, useState } from 'react'

const TICK_INTERVAL_MS = 1000

interface Countdown {
	remainingSeconds: number
	restartCountdown: () => void
}

/** Counts down from mount. It reads the clock on each tick, because timers pause while the app is in the background. */
export const useCountdown = (durationSeconds: number): Countdown => {
	const [startedAt, setStartedAt] = useState(Date.now)
	const [now, setNow] = useState(startedAt)
	const elapsedSeconds = Math.max(0, Math.round((now - startedAt) / 1000))
	const isRunning = elapsedSeconds < durationSeconds

	useEffect(() => {
		if (!isRunning) return
		const timer = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS)
		return () => clearInterval(timer)
	}, [isRunning])

	return {
		remainingSeconds: isRunning ? durationSeconds - elapsedSeconds : 0,
		restartCountdown: () => setStartedAt(Date.now())
	}
}
