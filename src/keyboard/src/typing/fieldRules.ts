import type { Field, FieldType } from '../protocol'

/** Whether the field holds words, as opposed to an address, a number or a secret. */
export function isProseField({ type }: Field): boolean {
  return type === 'text' || type === 'search'
}

export function isSecretField({ type }: Field): boolean {
  return type === 'password' || type === 'pin'
}

/** A browser's address bar also takes search queries. */
export function isQueryField(fieldType: FieldType): boolean {
  return fieldType === 'search' || fieldType === 'url'
}

export function allowsSuggestions(field: Field): boolean {
  return isProseField(field) && field.allowsCorrection
}

export function allowsLearning(field: Field): boolean {
  return isProseField(field) && !field.isPrivate
}

/** False when the host cannot identify the field, or when its privacy rules changed. */
export function isSameField(first: Field, second: Field): boolean {
  return (
    first.id !== null &&
    first.id === second.id &&
    first.type === second.type &&
    first.isPrivate === second.isPrivate
  )
}
