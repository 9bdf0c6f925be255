/** Creates an in-memory catalogue that reports its changes to an index of `IndexClass`. */
export function createIndexedCatalogue(IndexClass, initialTitles = []) {
	const titles = []
	const index = new IndexClass(titles)

	/** Adds a title, or replaces the title at `values.index`. */
	function saveTitle(values) {
		const current = {
			index: titles.length,
			id: String(titles.length + 1),
			type: 'movie',
			titleAr: '',
			titleEn: '',
			year: 2000,
			aliases: [],
			genres: [],
			directors: [],
			directorsAr: [],
			cast: [],
			castAr: [],
			scores: [],
			offers: [],
			showtimeCountries: [],
			appRating: null,
			isRemoved: false,
			mergedIntoId: null,
			...values
		}
		const previous = titles.at(current.index)
		titles[current.index] = current
		index.applyChanges([{ previous, current }])
		return current
	}

	initialTitles.forEach(saveTitle)
	return { index, titles, saveTitle }
}
