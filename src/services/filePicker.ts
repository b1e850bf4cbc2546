/** A document provider can omit any of the metadata, and can ignore the type filter. */
export type PickedFile = {
  name: string | null
  sizeBytes: number | null
  mimeType: string | null
  /** Copies the file to `path` in the document directory, without reading it into JavaScript. A failure can leave a partial copy. */
  copyTo(path: string): Promise<void>
  /** Ends the app's access to the original. */
  release(): Promise<void>
}
