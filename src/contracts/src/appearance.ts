// zod/mini keeps the keyboard script, which imports this file, small.
import * as z from 'zod/mini'

export const ORB_STYLES = ['orbs', 'bloom', 'venom', 'bars'] as const
export const THEME_SETTINGS = ['light', 'dark', 'system'] as const

export const appearanceSchema = z.object({
  style: z.enum(ORB_STYLES),
  colorHex: z.string().check(z.regex(/^#[0-9A-Fa-f]{6}$/)),
  edgeGlow: z.boolean(),
  theme: z.enum(THEME_SETTINGS),
})
export type Appearance = z.infer<typeof appearanceSchema>

export const DEFAULT_APPEARANCE: Appearance = {
  style: 'orbs',
  colorHex: '#4F5BE8',
  edgeGlow: true,
  theme: 'system',
}
