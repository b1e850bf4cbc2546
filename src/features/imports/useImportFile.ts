import { useOpenSource } from '@/features/projects/useOpenSource'
import { useRuntime } from '@/features/runtime/RuntimeContext'

/** Returns a function that opens the file picker, imports the chosen file and plays it. */
export function useImportFile(): () => Promise<void> {
  const { imports } = useRuntime()
  const openSource = useOpenSource()

  return async () => {
    const project = await imports.importFile()
    if (project) await openSource(project)
  }
}
