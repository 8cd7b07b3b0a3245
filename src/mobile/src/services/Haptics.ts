export type HapticKind = 'selection' | 'impact' | 'success' | 'error'

export interface Haptics {
  play(kind: HapticKind): void
}
