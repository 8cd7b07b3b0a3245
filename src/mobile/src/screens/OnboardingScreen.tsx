import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'
import type { ReactElement } from 'react'
import { BackHandler } from 'react-native'
import { useStore } from 'zustand'
import { KeyboardStep } from '@/features/onboarding/components/KeyboardStep'
import { MicrophoneStep } from '@/features/onboarding/components/MicrophoneStep'
import { ModelStep } from '@/features/onboarding/components/ModelStep'
import { OnboardingHeader } from '@/features/onboarding/components/OnboardingHeader'
import { PracticeStep } from '@/features/onboarding/components/PracticeStep'
import { WelcomeStep } from '@/features/onboarding/components/WelcomeStep'
import type { RootScreenProps } from '@/navigation/types'
import { useRuntime } from '@/runtime/RuntimeContext'

const STEPS = [
  WelcomeStep,
  MicrophoneStep,
  KeyboardStep,
  ModelStep,
  PracticeStep,
]
const LAST_STEP_INDEX = STEPS.length - 1

export function OnboardingScreen({
  navigation,
}: RootScreenProps<'Onboarding'>): ReactElement {
  const { onboardingStore } = useRuntime()
  const stepIndex = useStore(onboardingStore, (state) =>
    Math.min(state.stepIndex, LAST_STEP_INDEX)
  )
  const Step = STEPS[stepIndex]

  /** Returns false on the first step, where Android's back button leaves the app. */
  const showPreviousStep = useCallback(() => {
    if (stepIndex > 0) onboardingStore.setState({ stepIndex: stepIndex - 1 })
    return stepIndex > 0
  }, [onboardingStore, stepIndex])

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        showPreviousStep
      )
      return () => subscription.remove()
    }, [showPreviousStep])
  )

  function showNextStep(): void {
    if (stepIndex < LAST_STEP_INDEX) {
      onboardingStore.setState({ stepIndex: stepIndex + 1 })
    } else {
      onboardingStore.setState({ isCompleted: true })
      navigation.reset({ routes: [{ name: 'Tabs' }] })
    }
  }

  return (
    <Step
      header={
        <OnboardingHeader
          stepIndex={stepIndex}
          stepCount={STEPS.length}
          onBack={showPreviousStep}
        />
      }
      onContinue={showNextStep}
    />
  )
}
