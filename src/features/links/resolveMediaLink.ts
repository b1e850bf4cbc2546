import type { CoreDependencies } from '@/features/runtime/runtime'
import type { ResponseHeaders } from '@/services/fetchHeaders'
import { TimeoutError } from '@/utils/withTimeout'
import {
  parseMediaLink,
  type LinkInputFailure,
  type MediaLink,
} from './parseMediaLink'

type LinkContentFailure = 'webPage' | 'notMedia' | 'timeout'
export type LinkFailure = LinkInputFailure | LinkContentFailure

export type LinkResolution =
  | { link: MediaLink; failure?: undefined }
  | { link?: MediaLink; failure: LinkFailure }

/** Returns undefined when the player should try the link, as after an HTTP error, whose cause the player names. */
function getContentFailure({
  status,
  contentType,
}: ResponseHeaders): LinkContentFailure | undefined {
  const mimeType = contentType?.split(';')[0]?.trim().toLowerCase()
  if (status >= 400 || !mimeType) return undefined
  if (/^(audio|video)\/|\/octet-stream$/.test(mimeType)) return undefined
  return mimeType.includes('html') ? 'webPage' : 'notMedia'
}

/** Accepts a link by its extension, by its existing project, or else by the content type that its server declares. */
export async function resolveMediaLink(
  { connectivity, repository, services }: CoreDependencies,
  input: string
): Promise<LinkResolution> {
  const parseResult = parseMediaLink(input)
  if ('failure' in parseResult) return parseResult

  const { link } = parseResult
  if (link.hasMediaExtension) return { link }
  if (await repository.projects.findBySource(link.source)) return { link }
  // Player shows "No connection", and loads the link on reconnection.
  if (!connectivity.getState().isOnline) return { link }

  try {
    const headers = await services.fetchHeaders(link.source.sourceUrl)
    return { link, failure: getContentFailure(headers) }
  } catch (error) {
    // The player reports any other network failure, and offers a retry.
    const isServerTimeout =
      error instanceof TimeoutError && connectivity.getState().isOnline
    return { link, failure: isServerTimeout ? 'timeout' : undefined }
  }
}
