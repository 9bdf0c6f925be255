import type { Tone } from '@sahra/contract'
import type { MotifLayer } from '../shapes'
import { EPIC_MOTIFS } from './epic'
import { LIGHT_MOTIFS } from './light'
import { ROMANTIC_MOTIFS } from './romantic'
import { TENSE_MOTIFS } from './tense'
import { THOUGHTFUL_MOTIFS } from './thoughtful'
import { WARM_MOTIFS } from './warm'

export const TONE_MOTIFS: Record<Tone, MotifLayer[][]> = {
	light: LIGHT_MOTIFS,
	romantic: ROMANTIC_MOTIFS,
	tense: TENSE_MOTIFS,
	thoughtful: THOUGHTFUL_MOTIFS,
	warm: WARM_MOTIFS,
	epic: EPIC_MOTIFS
}
