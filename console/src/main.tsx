import './configureZod'
import './theme/fonts.css'
import { createRoot } from 'react-dom/client'
import { App } from './App'
import { PreferencesProvider } from './preferences'

createRoot(document.getElementById('root')!).render(
	<PreferencesProvider>
		<App />
	</PreferencesProvider>
)
