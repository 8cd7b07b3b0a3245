import * as z from 'zod/mini'

/**
 * The `widget` document. The app writes it, and the widgets read it in Swift and
 * Kotlin. It holds counts and never text.
 */
export const widgetDocumentSchema = z.object({
  version: z.literal(1),
  /** Unix milliseconds. After it, or when null, the widgets show their locked state. */
  unlockedUntil: z.nullable(z.number()),
  /** Dictated words by local date (`2027-01-07`). A missing date has none. */
  wordCountsByDate: z.record(z.string(), z.number()),
  /** Sent as `orbquill://widget/ACTION?token=`, to prove that a link came from a widget. */
  linkToken: z.string(),
})
export type WidgetDocument = z.infer<typeof widgetDocumentSchema>

export const WIDGET_ACTIONS = [
  'dictate',
  'keyboard-mode',
  'calendar',
  'search',
] as const
export type WidgetAction = (typeof WIDGET_ACTIONS)[number]
