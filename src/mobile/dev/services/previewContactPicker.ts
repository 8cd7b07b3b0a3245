import type { ContactPicker } from '@/services/ContactPicker'
import { showSystemDialog } from '../phone/showSystemDialog'

const CONTACT_NAMES = ['Siobhán Okonkwo', 'Zoë Vandermeer', 'Xiomara Quispe']

export const previewContactPicker: ContactPicker = {
  async pickContactNames() {
    const answer = await showSystemDialog({
      title: 'Contacts',
      message: 'Choose a contact',
      buttonLabels: [...CONTACT_NAMES, 'Cancel'],
    })
    return CONTACT_NAMES.filter((name) => name === answer)
  },
}
