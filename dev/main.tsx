import { createRoot } from 'react-dom/client'
import { App } from '../App'
import { createDemoStorage } from './demo/createDemoStorage'
import { createPreviewServices } from './fakes/createPreviewServices'
import { openPersistentStorage } from './fakes/storage'
import { Sidebar } from './Sidebar'

const isDemo = new URLSearchParams(location.search).has('demo')
createRoot(document.getElementById('sidebar')!).render(
  <Sidebar isDemo={isDemo} />
)

const storage = isDemo
  ? await createDemoStorage()
  : await openPersistentStorage()
createRoot(document.getElementById('app')!).render(
  <App services={createPreviewServices(storage)} />
)
