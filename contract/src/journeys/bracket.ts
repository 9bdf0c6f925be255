export const BRACKET_SIZE = 8
export const MATCH_COUNT = BRACKET_SIZE - 1

/**
 * Returns the two title ids of the next match, or null when the bracket is complete.
 * In `[...candidates, ...picks]`, match N is played between the elements at 2N and 2N + 1.
 */
export const getNextPair = (candidates: string[], picks: string[]): [string, string] | null => {
	if (picks.length >= MATCH_COUNT) return null
	const entrants = [...candidates, ...picks]
	return [entrants[2 * picks.length], entrants[2 * picks.length + 1]]
}

/** A candidate is swappable until its first-round match is played. */
export const isSwappable = (candidates: string[], picks: string[], titleId: string): boolean =>
	candidates.indexOf(titleId) >= 2 * picks.length
