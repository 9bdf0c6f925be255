import type { TitleSummary } from '@sahra/contract'
import { useAppDispatch } from '@store'
import { editEntry, type EntryEdit, entryEdited } from '@store/library'
import { useEffect, useState } from 'react'

/** How long a rated title stays on screen with its stars filled. A second tap in that time is ignored. */
const FEEDBACK_DURATION_MS = 300

interface DeckStep {
	titleId: string
	/** Absent when the title was skipped. */
	undoEdit?: EntryEdit
}

interface RatingDeck {
	/** Undefined when the deck is exhausted. */
	title: TitleSummary | undefined
	nextTitles: TitleSummary[]
	/** The rating that `title` has just received. */
	rating: number | null
	canUndo: boolean
	rateTitle: (rating: number | null) => void
	skipTitle: () => void
	undoStep: () => void
}

/** Steps through `titles`, rating or skipping each one. */
export const useRatingDeck = (titles: TitleSummary[]): RatingDeck => {
	const dispatch = useAppDispatch()
	const [steps, setSteps] = useState<DeckStep[]>([])
	const [rating, setRating] = useState<number | null>(null)
	const isShowingFeedback = rating !== null
	const completedSteps = isShowingFeedback ? steps.slice(0, -1) : steps
	const remainingTitles = titles.filter(({ id }) => !completedSteps.some(step => step.titleId === id))
	const title = remainingTitles.at(0)

	useEffect(() => {
		if (!isShowingFeedback) return undefined
		const timer = setTimeout(() => setRating(null), FEEDBACK_DURATION_MS)
		return () => clearTimeout(timer)
	}, [isShowingFeedback])

	return {
		title,
		nextTitles: remainingTitles.slice(1),
		rating,
		canUndo: steps.length > 0,
		rateTitle: newRating => {
			if (!title || isShowingFeedback) return
			const undoEdit = dispatch(editEntry({ title, fields: { rating: newRating } }))
			setSteps([...steps, { titleId: title.id, undoEdit }])
			setRating(newRating)
		},
		skipTitle: () => {
			if (title && !isShowingFeedback) setSteps([...steps, { titleId: title.id }])
		},
		undoStep: () => {
			const undoEdit = steps.at(-1)?.undoEdit
			if (undoEdit) dispatch(entryEdited(undoEdit))
			setSteps(steps.slice(0, -1))
			setRating(null)
		}
	}
}
