import { useEffect, type ComponentType } from 'react'
import type { VideoViewProps } from '@/services/video'
import type { FakeFile } from './fileSystem'

/** Answers the player without a title, which checks an import, from `files`. Any other player is a `MainView`. */
export function createFakeMediaProbe(
  files: Map<string, FakeFile>,
  MainView: ComponentType<VideoViewProps>
) {
  const load = jest.fn(({ uri, onLoad, onError }: VideoViewProps) => {
    const file = [...files].find(([path]) => uri.endsWith(path))?.[1]
    if (file?.durationSec === undefined) return onError('unsupported')
    onLoad({ durationSec: file.durationSec, hasVideo: file.hasVideo ?? false })
  })

  function Component(props: VideoViewProps) {
    const isProbe = props.title === null
    useEffect(() => {
      if (isProbe) load(props)
    })
    return isProbe ? null : <MainView {...props} />
  }

  return { Component, load }
}
