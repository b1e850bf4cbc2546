import { skipToken, useQuery } from '@tanstack/react-query'
import { useServices } from '@/services/ServicesContext'

/** Returns null when the file is missing, and undefined while its size is not known. */
export function useFileSizeBytes(
  path: string | null
): number | null | undefined {
  const { fileSystem } = useServices()
  return useQuery({
    queryKey: ['fileSize', path],
    queryFn: path === null ? skipToken : () => fileSystem.getSizeBytes(path),
  }).data
}
