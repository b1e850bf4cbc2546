import fs from 'node:fs'
import path from 'node:path'
import { PROPERTIES_BY_EVENT, type PropertySpec } from './eventRegistry'

const DOCUMENT_PATH = path.join(__dirname, '../../../docs/diagnostics.md')
/** Captures the rows below the table's header and delimiter rows. */
const EVENT_TABLE_PATTERN =
  /^\| Event \| Property \| Values \|\n.*\n((?:\|.*\n)+)/m

function formatValues(spec: PropertySpec): string {
  switch (spec.kind) {
    case 'enum':
      return spec.values.map((value) => `\`${value}\``).join(', ')
    case 'boolean':
      return 'Boolean'
    case 'bucket':
      return `Buckets (${spec.unit}): ${spec.lowerBounds.join(', ')}`
  }
}

function formatRegistryRows(): string {
  return [...PROPERTIES_BY_EVENT]
    .flatMap(([name, properties]) =>
      properties.length === 0
        ? `| \`${name}\` | None | |\n`
        : properties.map(
            ([key, spec]) =>
              `| \`${name}\` | \`${key}\` | ${formatValues(spec)} |\n`
          )
    )
    .join('')
}

function readDocumentedRows(): string | undefined {
  // Prettier pads every cell to the width of its column.
  const markdown = fs.readFileSync(DOCUMENT_PATH, 'utf8').replace(/ +/g, ' ')
  return EVENT_TABLE_PATTERN.exec(markdown)?.[1]
}

// The failure's diff consists of Markdown rows, which can be pasted into the document.
it('lists exactly the registered events in docs/diagnostics.md', () => {
  expect(readDocumentedRows()).toBe(formatRegistryRows())
})
