import type { TestDevice } from '../createTestDevice'
import { createPickedFile, type PickedFileOptions } from '../fakes/pickedFile'
import { enterText, pressButton } from '../renderApp'
import type { ScenariosByEvent } from './scenario'
import { saveSnap } from './snaps'

/** Starts on Home. */
export async function importFile(
  device: TestDevice,
  options?: PickedFileOptions
) {
  device.services.pickMediaFile.mockResolvedValueOnce(
    createPickedFile(device, options)
  )
  await pressButton('Import file')
}

/** Starts in Player or Project. */
export async function renameProject(title: string) {
  await pressButton('More')
  await pressButton('Rename')
  await enterText('Name', title)
  await pressButton('Save')
}

export const LIBRARY_SCENARIOS = {
  import_ended: [
    {
      title: 'each of a refused file and a saved file',
      async runSteps(device) {
        await pressButton('Back')
        await importFile(device, { sizeBytes: 0 })
        await pressButton('Close')
        await importFile(device, { sizeBytes: 123 * 1024 ** 2 })
      },
      expectedProps: [
        { outcome: 'empty', sizeMb: 0 },
        { outcome: 'saved', sizeMb: 100 },
      ],
    },
  ],
  project_renamed: [
    {
      title: 'a saved name',
      runSteps: () => renameProject('Jazz history'),
      expectedProps: [{ sourceType: 'url' }],
    },
  ],
  project_deleted: [
    {
      title: 'a confirmed deletion',
      async runSteps() {
        await pressButton('More')
        await pressButton('Delete project')
        await pressButton('Delete')
      },
      expectedProps: [{ sourceType: 'url' }],
    },
  ],
  library_searched: [
    {
      title: 'a query of several keystrokes',
      async runSteps() {
        await pressButton('Back')
        await pressButton('Library')
        await enterText('Search notes and titles', 'j')
        await enterText('Search notes and titles', 'ja')
      },
      expectedProps: [{}],
    },
  ],
  notes_shared: [
    {
      title: 'each of a project and a note',
      async runSteps() {
        await saveSnap()
        await pressButton('More')
        await pressButton('Share notes')
        await pressButton('Open note')
        await pressButton('Share')
      },
      expectedProps: [
        { sourceType: 'url', isWholeProject: true },
        { sourceType: 'url', isWholeProject: false },
      ],
    },
  ],
} satisfies Partial<ScenariosByEvent>
