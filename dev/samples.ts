export type SampleName = 'episode.mp3' | 'lecture.mp4' | 'voice-note.m4a'

export function getSampleUrl(name: SampleName): string {
  return `${location.origin}/samples/${name}`
}
