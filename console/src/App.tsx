import type { FC } from 'react'
import { Admin } from 'react-admin'

export const App: FC = () => <Admin disableTelemetry />
