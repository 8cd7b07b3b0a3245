import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactElement } from 'react'
import { useServices } from '@/runtime/RuntimeContext'
import { DictationScreen } from '@/screens/DictationScreen'
import { DictationSettingsScreen } from '@/screens/DictationSettingsScreen'
import { MicrophoneDeniedScreen } from '@/screens/MicrophoneDeniedScreen'
import { ModelsScreen } from '@/screens/ModelsScreen'
import { TabNavigator } from './TabNavigator'
import type { RootStackParamList } from './types'
import { useNavigationTheme } from './useNavigationTheme'

const Stack = createNativeStackNavigator<RootStackParamList>()

export function RootNavigator(): ReactElement {
  const { lifecycle } = useServices()
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      onReady={() => void lifecycle.hideSplashScreen()}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Models" component={ModelsScreen} />
        <Stack.Screen
          name="Dictation"
          component={DictationScreen}
          options={{ animation: 'fade', gestureEnabled: false }}
        />
        <Stack.Screen
          name="DictationSettings"
          component={DictationSettingsScreen}
        />
        <Stack.Screen
          name="MicrophoneDenied"
          component={MicrophoneDeniedScreen}
        />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
