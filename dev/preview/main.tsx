import { createRoot } from 'react-dom/client'
import { App } from '../../app/src/App'
import { createBrowserServices } from './services'

createRoot(document.getElementById('root')!).render(<App services={createBrowserServices()} />)
