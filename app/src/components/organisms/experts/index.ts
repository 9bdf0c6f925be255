import type { TitleDetail } from '@sahra/contract'
import type { FC } from 'react'

export const ExpertSection: FC<{ title: TitleDetail }> = () => null
