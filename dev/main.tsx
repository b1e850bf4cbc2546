import { createRoot } from 'react-dom/client'
import { App } from '../App'
import { createDemoStorage } from './demo/createDemoStorage'
import { DEMO_PROJECTS } from './demo/demoProjects'
import { EXTREME_PROJECTS } from './demo/extremeProjects'
import { createLargeLibraryStorage } from './demo/largeLibraryStorage'
import { createPreviewServices } from './fakes/createPreviewServices'
import { openPersistentStorage, type PreviewStorage } from './fakes/storage'
import { Sidebar } from './Sidebar'

const searchParams = new URLSearchParams(location.search)
const isLargeLibrary = searchParams.has('projects') || searchParams.has('snaps')
const isDemo = isLargeLibrary || searchParams.has('demo')

function openStorage(): Promise<PreviewStorage> {
  if (isLargeLibrary) {
    return createLargeLibraryStorage(
      Number(searchParams.get('projects')),
      Number(searchParams.get('snaps'))
    )
  }
  if (searchParams.get('demo') === 'extremes')
    return createDemoStorage(EXTREME_PROJECTS)
  return isDemo ? createDemoStorage(DEMO_PROJECTS) : openPersistentStorage()
}

createRoot(document.getElementById('sidebar')!).render(
  <Sidebar isDemo={isDemo} />
)

const storage = await openStorage()
createRoot(document.getElementById('app')!).render(
  <App services={createPreviewServices(storage)} />
)
