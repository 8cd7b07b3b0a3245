import type { Field } from '@orbquill/keyboard'

/** The kinds of field that the notes app offers, by name. */
export const NOTE_FIELDS: Record<string, Partial<Field>> = {
  Note: {},
  Private: { isPrivate: true },
  Message: { returnAction: 'send' },
  Search: { type: 'search' },
  Email: { type: 'email', returnAction: 'next' },
  URL: { type: 'url', returnAction: 'go' },
  Number: { type: 'number', returnAction: 'done' },
  Phone: { type: 'phone', returnAction: 'done' },
  Password: { type: 'password', returnAction: 'go' },
}
