import {
  MAX_TEXT_LENGTH,
  type ProjectInput,
  type SnapInput,
  type SourceType,
  type VoiceNote,
} from '@/types/models'
import { createId } from '@/utils/createId'

const WORDS =
  `the and of to that is about with idea quote check later history jazz
  interview chapter example argument research remember question lecture rhythm
  improvisation Café naïve Größe привет история 爵士乐历史 ポッドキャスト 50%`.split(
    /\s+/
  )

/** Generates the same content in every run, apart from ids. */
export class ContentGenerator {
  private state = 1

  /** Returns an integer in [min, max], from the Park-Miller generator. */
  getInteger(min: number, max: number): number {
    this.state = (this.state * 48_271) % 2_147_483_647
    return min + (this.state % (max - min + 1))
  }

  createProject(sourceType: SourceType): ProjectInput {
    const path = `imports/${createId()}.mp3`
    const sourceUrl =
      sourceType === 'file' ? null : `https://example.org/media/${createId()}`
    return {
      sourceType,
      sourceKey: sourceUrl ?? path,
      sourceUrl,
      title: this.createText(this.getInteger(10, 90)),
      mediaKind: sourceType === 'web' ? 'video' : 'audio',
      durationSec: this.getInteger(300, 10_800),
    }
  }

  createSnap(project: ProjectInput): SnapInput {
    const isWebPage = project.sourceType === 'web'
    return {
      id: createId(),
      timeSec: this.getInteger(0, Math.floor(project.durationSec ?? 0)),
      text: this.createText(this.getNoteLength()),
      voiceNote: this.getInteger(1, 100) <= 40 ? this.createVoiceNote() : null,
      pageUrl: isWebPage ? project.sourceUrl : null,
      pageTitle: isWebPage ? project.title : null,
      createdAt: new Date().toISOString(),
    }
  }

  private getNoteLength(): number {
    const percentile = this.getInteger(1, 100)
    if (percentile <= 20) return 0
    if (percentile <= 80) return this.getInteger(10, 120)
    if (percentile <= 98) return this.getInteger(120, 600)
    return this.getInteger(600, MAX_TEXT_LENGTH)
  }

  private createText(length: number): string {
    let text = ''
    while (text.length < length)
      text += `${WORDS[this.getInteger(0, WORDS.length - 1)]} `
    return text.slice(0, length)
  }

  private createVoiceNote(): VoiceNote {
    return {
      audioPath: `recordings/${createId()}.m4a`,
      audioDurationSec: this.getInteger(2, 120),
      audioLevels: Array.from(
        { length: 64 },
        () => this.getInteger(0, 100) / 100
      ),
    }
  }
}
