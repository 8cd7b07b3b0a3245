import { TurboModuleRegistry } from 'react-native'
import type { TurboModule } from 'react-native'

export interface Spec extends TurboModule {
  /** Shows the system picker, which needs no permission. Empty when it is dismissed. */
  pickContactNames(): Promise<string[]>
}

export default TurboModuleRegistry.getEnforcing<Spec>('OrbquillContacts')
