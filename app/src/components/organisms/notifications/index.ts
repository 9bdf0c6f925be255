import type { FC } from 'react'

export const NoticesButton: FC = () => null
