import { buildProject, buildSnap, EPISODE_URL } from '../../../test/factories'
import { formatMarkdown } from './formatMarkdown'

const FILE_PROJECT = buildProject({
  sourceType: 'file',
  sourceKey: 'imports/episode.mp3',
})

it('lists the title, then each time with its link, text and voice note', () => {
  const voiceNote = {
    audioPath: 'recordings/idea.m4a',
    audioDurationSec: 5.2,
    audioLevels: [],
  }
  const snaps = [
    buildSnap({ timeSec: 83, text: 'idea', voiceNote }),
    buildSnap({ timeSec: 3723 }),
  ]

  expect(formatMarkdown(buildProject(), snaps).split('\n\n')).toEqual([
    '# episode',
    `## [1:23](${EPISODE_URL}#t=83)`,
    'idea',
    '_Voice note (0:05)_',
    `## [1:02:03](${EPISODE_URL}#t=3723)\n`,
  ])
})

it('has no link for an imported file', () => {
  expect(formatMarkdown(FILE_PROJECT, [buildSnap()])).toBe(
    '# episode\n\n## 1:23\n'
  )
})

it('links a web snap to its own pageUrl', () => {
  const snap = buildSnap({ pageUrl: 'https://example.org/talk?part=2' })

  expect(formatMarkdown(buildProject({ sourceType: 'web' }), [snap])).toContain(
    '(https://example.org/talk?part=2#t=83)'
  )
})

it('escapes a parenthesis in a link', () => {
  const project = buildProject({ sourceKey: 'https://example.org/1).mp3' })

  expect(formatMarkdown(project, [buildSnap()])).toContain(
    '(https://example.org/1\\).mp3#t=83)'
  )
})

it('keeps a title as one line of text', () => {
  const project = buildProject({ title: '<b>Part</b>\n[2] #' })

  expect(formatMarkdown(project, [])).toBe(
    '# \\<b\\>Part\\</b\\> \\[2\\] \\#\n'
  )
})

it.each([
  ['a](b)', 'a\\](b)'],
  ['# heading', '\\# heading'],
  ['<b>', '\\<b\\>'],
  ['*a* _b_ `c` \\', '\\*a\\* \\_b\\_ \\`c\\` \\\\'],
  ['&amp; & more', '\\&amp; & more'],
  ['- item', '\\- item'],
  ['1. item', '1\\. item'],
  ['a\r\n===', 'a  \n\\==='],
  ['a\n\n    code', 'a\n\ncode'],
])('writes the note %j as %j', (text, expected) => {
  expect(formatMarkdown(FILE_PROJECT, [buildSnap({ text })])).toBe(
    `# episode\n\n## 1:23\n\n${expected}\n`
  )
})
