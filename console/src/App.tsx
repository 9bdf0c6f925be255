import { CacheProvider } from '@emotion/react'
import { QueryClient } from '@tanstack/react-query'
import { type FC, useMemo } from 'react'
import { Admin, CustomRoutes, Resource } from 'react-admin'
import { Route } from 'react-router-dom'
import { authProvider } from './api/authProvider'
import { dataProvider } from './api/dataProvider'
import { I18N_PROVIDERS } from './i18n/providers'
import { ConsoleLayout } from './layout/ConsoleLayout'
import { DashboardPage } from './pages/dashboard/DashboardPage'
import { ImportPage } from './pages/import/ImportPage'
import { SignInPage } from './pages/SignInPage'
import { DIRECTIONS, usePreferences } from './preferences'
import { RESOURCES } from './resources'
import { MergePage } from './resources/titles/MergePage'
import { createConsoleTheme } from './theme/createConsoleTheme'
import { STYLE_CACHES } from './theme/styleCaches'

/** With `networkMode: 'always'` an offline request fails visibly instead of waiting for a connection. */
const queryClient = new QueryClient({
	defaultOptions: { queries: { retry: false, networkMode: 'always' }, mutations: { networkMode: 'always' } }
})

export const App: FC = () => {
	const { language, mode } = usePreferences()
	const direction = DIRECTIONS[language]
	const theme = useMemo(() => createConsoleTheme(mode, direction), [mode, direction])
	return (
		<CacheProvider value={STYLE_CACHES[direction]}>
			<Admin
				authProvider={authProvider}
				dataProvider={dataProvider}
				i18nProvider={I18N_PROVIDERS[language]}
				queryClient={queryClient}
				theme={theme}
				layout={ConsoleLayout}
				loginPage={SignInPage}
				dashboard={DashboardPage}
				requireAuth
				disableTelemetry>
				{RESOURCES.map(resource => (
					<Resource key={resource.name} {...resource} />
				))}
				<CustomRoutes>
					<Route path='/import' element={<ImportPage />} />
					<Route path='/merge' element={<MergePage />} />
				</CustomRoutes>
			</Admin>
		</CacheProvider>
	)
}
