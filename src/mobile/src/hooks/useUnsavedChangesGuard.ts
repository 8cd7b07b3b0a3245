import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useDiscardConfirmation } from './useDiscardConfirmation'

/** Asks before the screen closes with unsaved changes. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation()
  const confirmDiscard = useDiscardConfirmation(hasUnsavedChanges)
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void confirmDiscard(() => navigation.dispatch(data.action))
  })
}
