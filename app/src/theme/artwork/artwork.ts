import { type TitleSummary, TONES } from '@sahra/contract'
import { mapValues } from 'es-toolkit/object'
import { TONE_MOTIFS } from './motifs'
import { type Palette, TONE_PALETTES } from './palettes'
import type { MotifLayer } from './shapes'

export interface Artwork {
	palette: Palette
	motif: MotifLayer[]
}

const TONE_ARTWORKS = mapValues(TONE_PALETTES, (palettes, tone) =>
	palettes.flatMap(palette => TONE_MOTIFS[tone].map(motif => ({ palette, motif })))
)

const HASH_MODULUS = 1_000_003

/** Selects an element of `options` deterministically from `seed`. */
export const selectBySeed = <Option>(options: readonly Option[], seed: string): Option => {
	const hash = [...seed].reduce((total, character) => (total * 131 + character.charCodeAt(0)) % HASH_MODULUS, 7)
	return options[hash % options.length]
}

/** Returns the generated artwork of a title. It depends on the title's name and tone, so it is stable everywhere. */
export const getTitleArtwork = (title: Pick<TitleSummary, 'titleAr' | 'titleEn' | 'tone'>): Artwork => {
	const seed = title.titleEn || title.titleAr
	const tone = title.tone.at(0) ?? selectBySeed(TONES, `tone ${seed}`)
	return selectBySeed(TONE_ARTWORKS[tone], seed)
}
