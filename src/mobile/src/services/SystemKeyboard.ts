export interface SystemKeyboardStatus {
  isEnabled: boolean
  /** Whether it is the current input method. Equal to `isEnabled` on iOS. */
  isSelected: boolean
}

export interface SystemKeyboard {
  getStatus(): Promise<SystemKeyboardStatus>
  openSettings(): void
  /** Android's input method picker. No effect on iOS. */
  showPicker(): void
}
