export interface Confirmation {
  title: string
  message: string
  confirmLabel: string
  cancelLabel: string
}

export interface Dialogs {
  /** Asks before a destructive action. Resolves with false when it is dismissed. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>
}
