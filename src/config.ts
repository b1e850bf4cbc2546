/** Where diagnostics are posted. While it is null, they stay on the phone. See docs/diagnostics.md before setting it. */
export const DIAGNOSTICS_ENDPOINT: `https://${string}` | null = null
