import { formatVoiceNoteDuration } from '@/features/voiceNotes/formatVoiceNoteDuration'
import { t } from '@/i18n'
import type { ProjectSource, SnapInput } from '@/types/models'
import { formatTime } from '@/utils/formatTime'
import { getMomentUrl } from './getMomentUrl'

/** Escapes one line of user text, so that no part of it is read as Markdown or HTML. */
function escapeLine(line: string): string {
  return line
    .trim()
    .replace(/[\\`*_[\]<>#|~$]|&(?=\S)|^[-+=]/g, '\\$&')
    .replace(/^(\d+)([.)])/, '$1\\$2')
}

/** Two trailing spaces keep a line break inside a paragraph. */
function escapeText(text: string): string {
  return text
    .trim()
    .split(/\r\n?|\n/)
    .map(escapeLine)
    .join('\n')
    .replace(/(.)\n(?=.)/g, '$1  \n')
}

function formatSnap(
  { sourceUrl }: ProjectSource,
  { timeSec, pageUrl, text, voiceNote }: SnapInput
): string[] {
  const time = formatTime(timeSec)
  const address = pageUrl ?? sourceUrl
  const destination =
    address && getMomentUrl(address, timeSec).replace(/[\\()]/g, '\\$&')
  const duration = voiceNote && formatVoiceNoteDuration(voiceNote)
  return [
    destination ? `## [${time}](${destination})` : `## ${time}`,
    escapeText(text),
    duration ? `_${t('sharing.voiceNote', { duration })}_` : '',
  ]
}

export function formatMarkdown(
  project: ProjectSource,
  snaps: SnapInput[]
): string {
  const title = escapeLine(project.title.replace(/\s+/g, ' '))
  const blocks = [
    `# ${title}`,
    ...snaps.flatMap((snap) => formatSnap(project, snap)),
  ]
  return `${blocks.filter(Boolean).join('\n\n')}\n`
}
