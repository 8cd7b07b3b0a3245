/** `failed` covers a lockout and a prompt that the system interrupted. */
export type AuthenticationResult =
  'confirmed' | 'canceled' | 'failed' | 'noScreenLock'

export interface Biometrics {
  /** Asks for a face or a fingerprint, with the passcode as the fallback. */
  authenticateOwner(promptMessage: string): Promise<AuthenticationResult>
}
