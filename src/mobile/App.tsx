import type { ReactElement } from 'react'
import { RootNavigator } from '@/navigation/RootNavigator'
import { AppProviders } from '@/runtime/AppProviders'
import type { AppLoader } from '@/runtime/createAppLoader'

export function App({ loader }: { loader: AppLoader }): ReactElement {
  return (
    <AppProviders loader={loader}>
      <RootNavigator />
    </AppProviders>
  )
}
