import RNFS from 'react-native-fs'
import type { DiagnosticsServices } from '../diagnostics'
import { fileSystem, getAbsolutePath } from './fileSystem'
import { openSqlDatabase } from './sqlDatabase'

const DIRECTORY = 'diagnostics'

export const diagnosticsStorage: DiagnosticsServices['diagnosticsStorage'] = {
  async openDatabase() {
    const absolutePath = getAbsolutePath(DIRECTORY)
    // The option applies to iOS. On Android, the backup rules in res/xml exclude the directory.
    await RNFS.mkdir(absolutePath, { NSURLIsExcludedFromBackupKey: true })
    return openSqlDatabase('queue.sqlite', absolutePath)
  },

  // Removing the directory also removes SQLite's write-ahead log.
  deleteDatabase: () => fileSystem.remove(DIRECTORY),
}
