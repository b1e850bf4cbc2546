export interface Diagnostics {
  recordError(error: unknown): void
}

export const consoleDiagnostics: Diagnostics = {
  // eslint-disable-next-line no-console -- The console is the only destination of handled errors.
  recordError: (error) => console.info(error),
}
