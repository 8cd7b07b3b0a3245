import { QueryClientProvider } from '@tanstack/react-query'
import { Suspense, use } from 'react'
import type { ReactElement, ReactNode } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { I18nextProvider } from 'react-i18next'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { ThemeProvider } from '@/components/ThemeProvider'
import { FatalErrorScreen } from '@/screens/FatalErrorScreen'
import type { AppLoader } from './createAppLoader'
import { RuntimeContext } from './RuntimeContext'

interface AppProvidersProps {
  loader: AppLoader
  children: ReactNode
}

export function AppProviders({
  loader,
  children,
}: AppProvidersProps): ReactElement {
  const { errorReporter, lifecycle } = loader.services
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={loader.i18n}>
          <ErrorBoundary
            fallbackRender={({ resetErrorBoundary }) => (
              <ThemeProvider theme="system">
                <FatalErrorScreen onRetry={resetErrorBoundary} />
              </ThemeProvider>
            )}
            onError={(error) => {
              errorReporter.reportError(error)
              void lifecycle.hideSplashScreen()
            }}
            onReset={loader.retryStart}
          >
            <Suspense>
              <RuntimeProvider loader={loader}>{children}</RuntimeProvider>
            </Suspense>
          </ErrorBoundary>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

function RuntimeProvider({
  loader,
  children,
}: AppProvidersProps): ReactElement {
  const runtime = use(loader.getRuntime())
  const theme = useStore(
    runtime.appearanceStore,
    (appearance) => appearance.theme
  )
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <ThemeProvider theme={theme}>{children}</ThemeProvider>
      </QueryClientProvider>
    </RuntimeContext>
  )
}
