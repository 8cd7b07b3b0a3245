export interface ContactPicker {
  /** Shows the system picker, which needs no permission. Empty when it is dismissed. */
  pickContactNames(): Promise<string[]>
}
