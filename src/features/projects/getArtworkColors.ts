import { artworkGradients } from '@/components/theme'
import { hashString } from '@/utils/hashString'

export function getArtworkColors(sourceKey: string): {
  light: string
  dark: string
} {
  const index = hashString(sourceKey) % artworkGradients.length
  const [light, dark] = artworkGradients[index] ?? artworkGradients[0]
  return { light, dark }
}
