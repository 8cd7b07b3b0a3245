import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactElement } from 'react'
import { LinkHandler } from '@/features/links/LinkHandler'
import { useRuntime } from '@/runtime/RuntimeContext'
import { BackupScreen } from '@/screens/BackupScreen'
import { CalendarScreen } from '@/screens/CalendarScreen'
import { DictationDetailScreen } from '@/screens/DictationDetailScreen'
import { DictationScreen } from '@/screens/DictationScreen'
import { DictationSettingsScreen } from '@/screens/DictationSettingsScreen'
import { KeyboardModeReadyScreen } from '@/screens/KeyboardModeReadyScreen'
import { KeyboardSettingsScreen } from '@/screens/KeyboardSettingsScreen'
import { LanguagePacksScreen } from '@/screens/LanguagePacksScreen'
import { LicensesScreen } from '@/screens/LicensesScreen'
import { MeetingDetailScreen } from '@/screens/MeetingDetailScreen'
import { MeetingRecorderScreen } from '@/screens/MeetingRecorderScreen'
import { MicrophoneDeniedScreen } from '@/screens/MicrophoneDeniedScreen'
import { ModelsScreen } from '@/screens/ModelsScreen'
import { OnboardingScreen } from '@/screens/OnboardingScreen'
import { PaywallScreen } from '@/screens/PaywallScreen'
import { PlacesScreen } from '@/screens/PlacesScreen'
import { PrivacyScreen } from '@/screens/PrivacyScreen'
import { VocabularyScreen } from '@/screens/VocabularyScreen'
import { VoiceStudioScreen } from '@/screens/VoiceStudioScreen'
import { createPaidLayout } from './createPaidLayout'
import { TabNavigator } from './TabNavigator'
import type { RootStackParamList } from './types'
import { useNavigationTheme } from './useNavigationTheme'

const Stack = createNativeStackNavigator<RootStackParamList>()

export function RootNavigator(): ReactElement {
  const { services, onboardingStore } = useRuntime()
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      onReady={() => void services.lifecycle.hideSplashScreen()}
    >
      <Stack.Navigator
        initialRouteName={
          onboardingStore.getState().isCompleted ? 'Tabs' : 'Onboarding'
        }
        screenOptions={{ headerShown: false }}
      >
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
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen
          name="KeyboardSettings"
          component={KeyboardSettingsScreen}
        />
        <Stack.Screen
          name="KeyboardModeReady"
          component={KeyboardModeReadyScreen}
        />
        <Stack.Screen
          name="Paywall"
          component={PaywallScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
        <Stack.Screen name="VoiceStudio" component={VoiceStudioScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Licenses" getComponent={() => LicensesScreen} />
        <Stack.Screen
          name="MeetingDetail"
          component={MeetingDetailScreen}
          layout={createPaidLayout('meetings')}
        />
        {/* Start checks the subscription. A recording must stay stoppable after a lapse. */}
        <Stack.Screen
          name="MeetingRecorder"
          component={MeetingRecorderScreen}
        />
        <Stack.Screen name="LanguagePacks" component={LanguagePacksScreen} />
        <Stack.Screen
          name="Calendar"
          component={CalendarScreen}
          layout={createPaidLayout('calendar')}
        />
        <Stack.Screen
          name="DictationDetail"
          component={DictationDetailScreen}
          layout={createPaidLayout('history')}
        />
        <Stack.Screen
          name="Vocabulary"
          component={VocabularyScreen}
          layout={createPaidLayout('vocabulary')}
        />
        <Stack.Screen
          name="Places"
          component={PlacesScreen}
          layout={createPaidLayout('places')}
        />
        <Stack.Screen
          name="Backup"
          component={BackupScreen}
          layout={createPaidLayout('backup')}
        />
      </Stack.Navigator>
      <LinkHandler />
    </NavigationContainer>
  )
}
