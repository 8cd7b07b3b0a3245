import { Platform } from 'react-native'
import * as SystemPermissions from 'react-native-permissions'
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../Permissions'
import { waitUntilActive } from './waitUntilActive'

const { ANDROID, IOS } = SystemPermissions.PERMISSIONS

// Android ignores a request for fine location that does not also ask for coarse.
// The first entry decides the status.
const SYSTEM_PERMISSIONS: Record<
  Exclude<PermissionName, 'notifications'>,
  SystemPermissions.Permission[]
> = Platform.OS === 'ios'
  ? { microphone: [IOS.MICROPHONE], location: [IOS.LOCATION_WHEN_IN_USE] }
  : {
      microphone: [ANDROID.RECORD_AUDIO],
      location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
    }

const STATUSES: Record<SystemPermissions.PermissionStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'blocked',
}

export const nativePermissions: Permissions = {
  async getStatus(name) {
    if (name === 'notifications') {
      return STATUSES[(await SystemPermissions.checkNotifications()).status]
    }
    return STATUSES[await SystemPermissions.check(SYSTEM_PERMISSIONS[name][0])]
  },
  async requestPermission(name) {
    if (name === 'notifications') {
      return STATUSES[
        (await SystemPermissions.requestNotifications(['alert'])).status
      ]
    }
    const statuses = await SystemPermissions.requestMultiple(
      SYSTEM_PERMISSIONS[name]
    )
    // iOS starts a recording only for an active app. A link or a prompt's answer arrives earlier.
    if (Platform.OS === 'ios') await waitUntilActive()
    return STATUSES[statuses[SYSTEM_PERMISSIONS[name][0]]]
  },
  openSettings: () => SystemPermissions.openSettings(),
}
