import {
	CompassIcon,
	DramaIcon,
	GhostIcon,
	HeartIcon,
	type IconSource,
	KeyRoundIcon,
	LandmarkIcon,
	LaughIcon,
	MusicIcon,
	PaletteIcon,
	RocketIcon,
	SirenIcon,
	SunsetIcon,
	SwordsIcon,
	TimerIcon,
	TrophyIcon,
	UserRoundIcon,
	UsersIcon,
	VideoIcon,
	WandSparklesIcon,
	ZapIcon
} from '@icons'
import type { Genre } from '@sahra/contract'
import { type Palette, TONE_PALETTES } from '@theme'

const { light, romantic, tense, thoughtful, warm, epic } = TONE_PALETTES

export const GENRE_ARTWORK: Record<Genre, { icon: IconSource; palette: Palette }> = {
	drama: { icon: DramaIcon, palette: thoughtful[0] },
	comedy: { icon: LaughIcon, palette: light[0] },
	action: { icon: ZapIcon, palette: tense[0] },
	romance: { icon: HeartIcon, palette: romantic[0] },
	thriller: { icon: TimerIcon, palette: epic[0] },
	crime: { icon: SirenIcon, palette: thoughtful[3] },
	family: { icon: UsersIcon, palette: warm[0] },
	documentary: { icon: VideoIcon, palette: thoughtful[2] },
	horror: { icon: GhostIcon, palette: epic[3] },
	mystery: { icon: KeyRoundIcon, palette: tense[1] },
	adventure: { icon: CompassIcon, palette: warm[1] },
	'sci-fi': { icon: RocketIcon, palette: epic[2] },
	fantasy: { icon: WandSparklesIcon, palette: romantic[1] },
	animation: { icon: PaletteIcon, palette: light[1] },
	musical: { icon: MusicIcon, palette: light[2] },
	history: { icon: LandmarkIcon, palette: warm[2] },
	war: { icon: SwordsIcon, palette: thoughtful[1] },
	biography: { icon: UserRoundIcon, palette: warm[3] },
	sport: { icon: TrophyIcon, palette: light[3] },
	western: { icon: SunsetIcon, palette: epic[1] }
}
