import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useEffect } from 'react'
import type { ReactElement } from 'react'
import { BackHandler } from 'react-native'
import { createPaidLayout } from '@/navigation/createPaidLayout'
import type { RootStackParamList } from '@/navigation/types'
import { useNavigationTheme } from '@/navigation/useNavigationTheme'
import { AppProviders } from '@/runtime/AppProviders'
import type { AppLoader } from '@/runtime/createAppLoader'
import { LanguagePacksScreen } from '@/screens/LanguagePacksScreen'
import { PrivacyScreen } from '@/screens/PrivacyScreen'
import { TextSelectionScreen } from '@/screens/TextSelectionScreen'
import type { TextSelection } from '@/screens/TextSelectionScreen'

type SelectionParamList = { TextSelection: undefined } & Pick<
  RootStackParamList,
  'LanguagePacks' | 'Privacy'
>

const Stack = createNativeStackNavigator<SelectionParamList>()
const PAID_LAYOUT = createPaidLayout('translation')

function SelectionNavigator(selection: TextSelection): ReactElement {
  const navigationRef = useNavigationContainerRef()

  // An unhandled press would reach the main app, whose screens stay mounted while hidden.
  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        navigationRef.goBack()
        return true
      }
    )
    return () => subscription.remove()
  }, [navigationRef])

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      // Closing the Paywall goes back from the first screen, which means back to the other app.
      onUnhandledAction={({ type }) => {
        if (type === 'GO_BACK') selection.onFinish(null)
      }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="TextSelection" layout={PAID_LAYOUT}>
          {() => <TextSelectionScreen {...selection} />}
        </Stack.Screen>
        <Stack.Screen
          name="LanguagePacks"
          component={LanguagePacksScreen}
          layout={PAID_LAYOUT}
        />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}

/** The root that Android's text selection menu opens. It shares the app's runtime. */
export function TextSelectionApp({
  loader,
  ...selection
}: TextSelection & { loader: AppLoader }): ReactElement {
  return (
    <AppProviders loader={loader}>
      <SelectionNavigator {...selection} />
    </AppProviders>
  )
}
