export type PermissionName = 'microphone' | 'notifications' | 'location'

/** `blocked` can be changed only in the system settings. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked'

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>
  /** Shows the system prompt when the status is `requestable`. Needs a visible screen. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>
  openSettings(): Promise<void>
}
