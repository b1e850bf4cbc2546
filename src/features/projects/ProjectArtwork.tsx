import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gradient } from '@/components/Gradient'
import { Icon, type IconName } from '@/components/Icon'
import type { ProjectInput } from '@/types/models'
import { getArtworkColors } from './getArtworkColors'

type ArtworkSubject = Pick<
  ProjectInput,
  'sourceType' | 'sourceKey' | 'mediaKind'
>

function getIconName({ sourceType, mediaKind }: ArtworkSubject): IconName {
  if (sourceType === 'web') return 'globe'
  return mediaKind === 'video' ? 'film' : 'audio-lines'
}

type ProjectArtworkProps = { project: ArtworkSubject; size: number }

export function ProjectArtwork({
  project,
  size,
}: ProjectArtworkProps): ReactNode {
  const { light, dark } = getArtworkColors(project.sourceKey)
  return (
    <View
      style={[
        styles.artwork,
        { width: size, height: size, borderRadius: size * 0.23 },
      ]}
    >
      <Gradient
        isDiagonal
        start={{ color: light }}
        end={{ color: dark }}
        style={StyleSheet.absoluteFill}
      />
      <Icon name={getIconName(project)} size={Math.round(size * 0.45)} />
    </View>
  )
}

const styles = StyleSheet.create({
  artwork: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
})
