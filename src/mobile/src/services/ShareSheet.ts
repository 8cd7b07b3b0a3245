export interface SharedFile {
  /** Relative to the data directory. The recipient sees its last component as the name. */
  path: string
  mimeType: string
}

export interface ShareSheet {
  shareText(text: string): Promise<void>
  /** Takes the file, which is gone from `path` afterwards. Resolves with false when the sheet is dismissed. */
  shareFile(file: SharedFile): Promise<boolean>
}
