/** Collapses white space and keeps the first `maxLength` code points, so a surrogate pair is never split. */
export function truncateText(text: string, maxLength: number): string {
  const codePoints = Array.from(text.replace(/\s+/g, ' ').trim())
  const prefix = codePoints.slice(0, maxLength).join('')
  return codePoints.length > maxLength ? `${prefix.trimEnd()}…` : prefix
}
