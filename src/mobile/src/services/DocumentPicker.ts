export interface DocumentRequest {
  /** Relative to the data directory. The caller deletes the copy. */
  destinationPath: string
  maxByteCount: number
}

export interface PickedDocument {
  /** Null when the file's provider has no name for it. */
  name: string | null
  byteCount: number
}

export interface DocumentPicker {
  /**
   * Lets the user choose a file of any type, and copies it to `destinationPath`. A file that is
   * empty or over `maxByteCount` may be left uncopied. Resolves with null when it is dismissed.
   */
  pickDocument(request: DocumentRequest): Promise<PickedDocument | null>
}
