/** Returns a condition with one parameter for each term. Unlike LIKE, `instr` treats `%` and `_` as literals. */
export function matchAllTerms(column: string, terms: string[]): string {
  return terms.map(() => `instr(${column}, ?) > 0`).join(' AND ')
}
