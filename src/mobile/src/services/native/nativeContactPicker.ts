import NativeContacts from '../../../specs/NativeOrbquillContacts'
import type { ContactPicker } from '../ContactPicker'

export const nativeContactPicker: ContactPicker = {
  pickContactNames: () => NativeContacts.pickContactNames(),
}
