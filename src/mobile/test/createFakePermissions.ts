import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '@/services/Permissions'

/** An unlisted permission is granted, and so is every prompt. */
export function createFakePermissions(
  statuses: Partial<Record<PermissionName, PermissionStatus>> = {}
): Permissions {
  const getStatus = async (name: PermissionName) => statuses[name] ?? 'granted'
  return {
    getStatus,
    requestPermission(name) {
      if (statuses[name] === 'requestable') statuses[name] = 'granted'
      return getStatus(name)
    },
    openSettings: async () => {},
  }
}
