import * as z from 'zod/mini'

export const MIN_PASSWORD_LENGTH = 8

const normalizedTextSchema = z.string().check(z.normalize('NFC'))

/** Spaces count, and nothing is trimmed. */
export const newPasswordSchema = z
  .object({
    password: normalizedTextSchema.check(
      // Counts code points, so that an emoji is one character.
      z.refine((password) => [...password].length >= MIN_PASSWORD_LENGTH)
    ),
    confirmation: normalizedTextSchema,
  })
  .check(
    z.refine(({ password, confirmation }) => password === confirmation, {
      path: ['confirmation'],
    })
  )
