export interface ErrorReporter {
  /** For defects that the user cannot act on. Only the error's type and stack are kept. */
  reportError: (error: unknown) => void
}
