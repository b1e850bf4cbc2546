import { createRequiredContext } from '@/utils/createRequiredContext'
import type { Runtime } from './runtime'

export const [RuntimeProvider, useRuntime] =
  createRequiredContext<Runtime>('RuntimeProvider')
