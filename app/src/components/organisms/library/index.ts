import type { TitleSummary } from '@sahra/contract'
import type { FC } from 'react'

export const LibraryActions: FC<{ title: TitleSummary }> = () => null
