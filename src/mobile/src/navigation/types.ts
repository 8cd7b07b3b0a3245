import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import type { PaidFeature } from '@/features/subscription/types'

export type TabParamList = {
  Home: undefined
  History: { shouldFocusSearch?: boolean } | undefined
  Meetings: undefined
  Translate: { text?: string } | undefined
  Settings: undefined
}

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined
  Backup: undefined
  Calendar: undefined
  Dictation:
    { resumedDictationId?: string; destination?: 'Translate' } | undefined
  DictationDetail: { dictationId: string }
  DictationSettings: undefined
  KeyboardModeReady: undefined
  KeyboardSettings: undefined
  LanguagePacks: undefined
  Licenses: undefined
  MeetingDetail: { meetingId: string }
  MeetingRecorder: undefined
  MicrophoneDenied: undefined
  Models: undefined
  Onboarding: undefined
  Paywall: { feature?: PaidFeature } | undefined
  Places: undefined
  Privacy: undefined
  Vocabulary: undefined
  VoiceStudio: undefined
}

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    RootScreenProps<'Tabs'>
  >
