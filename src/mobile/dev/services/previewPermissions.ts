import type { Permissions } from '@/services/Permissions'
import { phoneStore } from '../phone/phoneStore'
import { showSystemDialog } from '../phone/showSystemDialog'

export const previewPermissions: Permissions = {
  getStatus: async (name) => phoneStore.getState().permissions[name],
  async requestPermission(name) {
    const { permissions } = phoneStore.getState()
    if (permissions[name] !== 'requestable') return permissions[name]
    const answer = await showSystemDialog({
      title: 'Permission',
      message: `Allow Orbquill to use: ${name}`,
      buttonLabels: ['Allow', 'Deny'],
    })
    const status = answer === 'Allow' ? 'granted' : 'blocked'
    phoneStore.setState({ permissions: { ...permissions, [name]: status } })
    return status
  },
  async openSettings() {
    phoneStore.setState({ foregroundApp: 'settings' })
    const answer = await showSystemDialog({
      title: 'System settings',
      message: 'Give Orbquill every permission?',
      buttonLabels: ['Allow', 'Cancel'],
    })
    if (answer === 'Allow') {
      phoneStore.setState({
        permissions: {
          microphone: 'granted',
          notifications: 'granted',
          location: 'granted',
        },
      })
    }
    phoneStore.setState({ foregroundApp: 'orbquill' })
  },
}
