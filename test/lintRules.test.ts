import { spawnSync } from 'node:child_process'
import type { ESLint } from 'eslint'

const VIOLATIONS = [
  ["import 'react-native-video'", 'no-restricted-imports'],
  ["import '@/services/native/recorder'", 'no-restricted-imports'],
  ["import '../../dev/samples'", 'no-restricted-imports'],
  ["import '@/screens/HomeScreen'", 'no-restricted-imports'],
  ["new URL('https://example.org')", 'no-restricted-globals'],
  ['structuredClone({})', 'no-restricted-globals'],
  ['Array.of(2, 1).toSorted()', 'no-restricted-properties'],
].map(([statement, ruleId], index) => ({ statement, ruleId, line: index + 1 }))

/** Lints `source` as a file of `src/features`, without the slow type information. */
function lintSource(source: string) {
  const { stdout, stderr } = spawnSync(
    process.execPath,
    [
      'node_modules/eslint/bin/eslint.js',
      '--stdin',
      '--stdin-filename=src/features/example.ts',
      '--parser-options=projectService:false',
      '--rule=@typescript-eslint/no-floating-promises:off',
      '--format=json',
    ],
    { input: source, encoding: 'utf8' }
  )
  if (!stdout) throw new Error(`ESLint printed no report: ${stderr}`)
  const results: ESLint.LintResult[] = JSON.parse(stdout)
  return results.flatMap((result) => result.messages)
}

const messages = lintSource(
  VIOLATIONS.map(({ statement }) => statement).join('\n')
)

it.each(VIOLATIONS)('rejects $statement in src', ({ ruleId, line }) => {
  expect(messages).toContainEqual(expect.objectContaining({ ruleId, line }))
})
