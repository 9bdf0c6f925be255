import { useEffect, useEffectEvent } from 'react'

export const useShortcut = (isShortcut: (event: KeyboardEvent) => boolean, onShortcut: () => void): void => {
	const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
		if (!isShortcut(event)) return
		event.preventDefault()
		if (!event.repeat) onShortcut()
	})

	useEffect(() => {
		const controller = new AbortController()
		document.addEventListener('keydown', event => handleKeyDown(event), { signal: controller.signal })
		return () => controller.abort()
	}, [])
}
