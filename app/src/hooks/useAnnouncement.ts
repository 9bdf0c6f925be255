import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Reads `message` aloud through the screen reader whenever it changes. iOS has no live regions. */
export const useAnnouncement = (message: string | undefined): void => {
	useEffect(() => {
		if (message) AccessibilityInfo.announceForAccessibility(message)
	}, [message])
}
