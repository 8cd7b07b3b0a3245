// The documents hold state, not events, so a missed or repeated notification is
// harmless. Every time is in Unix milliseconds.
import * as z from 'zod/mini'

/** A side whose heartbeat is this old is presumed dead. Swift and Kotlin repeat the value. */
export const HEARTBEAT_TIMEOUT_MS = 5_000

/** Also false when `timestampMs` lies far ahead, as it does after the clock is set back. */
export function isRecent(
  timestampMs: number,
  timeMs: number,
  maxAgeMs: number
): boolean {
  return Math.abs(timeMs - timestampMs) < maxAgeMs
}

const dictationRequestSchema = z.object({
  type: z.literal('dictation'),
  requestId: z.string(),
  startedAt: z.number(),
  stoppedAt: z.nullable(z.number()),
  /** The language of the current layout. */
  language: z.string(),
  enabledLanguages: z.array(z.string()),
  sourceApp: z.nullable(z.string()),
  isPrivate: z.boolean(),
  /** Whether the field is a search box or an address bar. */
  isQuery: z.optional(z.boolean()),
})
export type KeyboardDictationRequest = z.infer<typeof dictationRequestSchema>

const translationRequestSchema = z.object({
  type: z.literal('translation'),
  requestId: z.string(),
  startedAt: z.number(),
  language: z.string(),
  /** The only text that ever leaves the keyboard. */
  selectedText: z.string(),
})
export type KeyboardTranslationRequest = z.infer<
  typeof translationRequestSchema
>

export type HandoffRequest =
  KeyboardDictationRequest | KeyboardTranslationRequest

/** The `request` document. The keyboard writes it; the app deletes one that holds a selection. */
export const requestDocumentSchema = z.object({
  version: z.literal(1),
  heartbeatAt: z.number(),
  request: z.nullable(
    z.union([dictationRequestSchema, translationRequestSchema])
  ),
  /**
   * Recent requests that the keyboard canceled or whose result it took. The app
   * cancels those that still run and erases the responses.
   */
  closedRequestIds: z.array(z.string()),
})
export type RequestDocument = z.infer<typeof requestDocumentSchema>

const progressResponseSchema = z.object({
  requestId: z.string(),
  status: z.enum(['recording', 'transcribing', 'translating']),
  /** The end of the text so far. */
  partialText: z.string(),
})
export type ProgressResponse = z.infer<typeof progressResponseSchema>

const dictationResultSchema = z.object({
  requestId: z.string(),
  status: z.literal('transcribed'),
  pendingText: z.string(),
  /** An ISO 639 code, or `auto`. */
  language: z.string(),
  isPrivate: z.boolean(),
})
export type DictationResult = z.infer<typeof dictationResultSchema>

const translationResultSchema = z.object({
  requestId: z.string(),
  status: z.literal('translated'),
  pendingText: z.string(),
})
export type TranslationResult = z.infer<typeof translationResultSchema>

const DICTATION_ERROR_CODES = [
  'noModel',
  'microphoneDenied',
  'microphoneUnavailable',
  'microphoneBusy',
  'interrupted',
  'storageFull',
  'modelCorrupt',
  'engineFailed',
] as const
export type DictationErrorCode = (typeof DICTATION_ERROR_CODES)[number]

const TRANSLATION_ERROR_CODES = [
  'notEntitled',
  'missingPacks',
  'tooLong',
  'failed',
] as const
export type TranslationErrorCode = (typeof TRANSLATION_ERROR_CODES)[number]

const errorResponseSchema = z.object({
  requestId: z.string(),
  status: z.literal('error'),
  errorCode: z.enum([
    'noSpeech',
    ...DICTATION_ERROR_CODES,
    ...TRANSLATION_ERROR_CODES,
  ]),
})
export type ErrorResponse = z.infer<typeof errorResponseSchema>

export type FinalResponse = DictationResult | TranslationResult | ErrorResponse
export type HandoffResponse = ProgressResponse | FinalResponse

export function isProgressResponse(
  response: HandoffResponse
): response is ProgressResponse {
  return 'partialText' in response
}

/** The `session` document. The app writes it; the keyboard, the control and the tile read it. */
export const sessionDocumentSchema = z.object({
  version: z.literal(1),
  /** Keyboard Mode. A killed app leaves it true, so it counts only with a recent heartbeat. */
  on: z.boolean(),
  startedAt: z.nullable(z.number()),
  heartbeatAt: z.number(),
  /** The answer to the latest request, until the keyboard closes that request. */
  response: z.nullable(
    z.union([
      progressResponseSchema,
      dictationResultSchema,
      translationResultSchema,
      errorResponseSchema,
    ])
  ),
})
export type SessionDocument = z.infer<typeof sessionDocumentSchema>

/** The `level` document. It exists only while the app records for the keyboard. */
export const levelDocumentSchema = z.object({
  version: z.literal(1),
  /** From 0 to 1. */
  level: z.number(),
})
export type LevelDocument = z.infer<typeof levelDocumentSchema>

/**
 * The `launch` document. The keyboard writes it before it opens
 * `orbquill://keyboard-mode?token=`; the app compares the token and deletes it.
 */
export const launchDocumentSchema = z.object({
  version: z.literal(1),
  token: z.string(),
  createdAt: z.number(),
})
export type LaunchDocument = z.infer<typeof launchDocumentSchema>
