import { prettifyError, ZodError } from 'zod'

export type ReplayFunction = (input: unknown) => object | Promise<object>

export type ReplayResult = { output: object } | { error: string }

function describeError(error: unknown): string {
  if (error instanceof ZodError) return prettifyError(error)
  return error instanceof Error ? error.message : String(error)
}

/** Yields one result for each line that is not blank. A bad line does not stop the rest. */
export async function* replayLines(
  lines: AsyncIterable<string> | Iterable<string>,
  replay: ReplayFunction
): AsyncGenerator<ReplayResult> {
  let lineNumber = 0
  for await (const line of lines) {
    lineNumber++
    // `trim` also removes a byte order mark.
    const json = line.trim()
    if (json === '') continue
    try {
      yield { output: await replay(JSON.parse(json)) }
    } catch (error) {
      yield { error: `line ${lineNumber}: ${describeError(error)}` }
    }
  }
}
