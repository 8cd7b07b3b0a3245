import type * as z from 'zod/mini'

/** Returns null when `content` is absent, is not JSON, or does not match `schema`. */
export function parseJson<Value>(
  schema: z.ZodMiniType<Value>,
  content: string | null | undefined
): Value | null {
  if (!content) return null
  try {
    return schema.parse(JSON.parse(content))
  } catch {
    return null
  }
}
