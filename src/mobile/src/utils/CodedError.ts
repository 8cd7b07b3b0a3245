/** An expected failure. `code` selects the message that the user sees. */
export class CodedError<Code extends string> extends Error {
  readonly code: Code

  constructor(code: Code, message = `failed with code ${code}`) {
    super(message)
    this.code = code
  }
}
