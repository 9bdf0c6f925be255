import { Screen } from '@components/molecules'
import type { FC } from 'react'

export const SignInScreen: FC = () => <Screen />
