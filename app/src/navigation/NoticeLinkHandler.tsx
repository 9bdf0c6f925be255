import type { FC } from 'react'

export const NoticeLinkHandler: FC = () => null
