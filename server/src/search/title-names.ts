import type { CatalogueTitle, TitleChange } from '../catalogue/catalogue.types.ts'

export type NameSelector = (title: CatalogueTitle) => string[]

export const listTitleNames: NameSelector = title => [title.titleAr, title.titleEn, ...title.aliases].filter(Boolean)

export const listPersonNames: NameSelector = title =>
	[...title.directors, ...title.directorsAr, ...title.cast, ...title.castAr].filter(Boolean)

/** Lists the names that a change adds to a title. */
export const listAddedNames = ({ previous, current }: TitleChange, listNames: NameSelector): string[] => {
	const previousNames = previous ? listNames(previous) : []
	return listNames(current).filter(name => !previousNames.includes(name))
}
