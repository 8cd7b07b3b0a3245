export interface KeepAwake {
  /** While enabled, the screen does not lock by itself. */
  setEnabled(isEnabled: boolean): void
}
