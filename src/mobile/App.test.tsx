import { screen } from '@testing-library/react-native'
import { describe, expect, it } from 'vitest'
import { KeyboardPreview } from '@/features/appearance/studio/KeyboardPreview'
import {
  DICTATION,
  MEETING,
  emitLayout,
  getRootNavigation,
  openRoute,
  pressText,
  renderApp,
  runAndSettle,
} from './test/app/renderApp'

const PAYWALL_TEXT = 'Restore purchases'

interface ScreenCase {
  name: string
  params?: object
  expectedText: string | RegExp
  /** Where it differs for a free user. */
  expectedFreeText?: string
}

const TABS: ScreenCase[] = [
  { name: 'Home', expectedText: 'Dictate' },
  {
    name: 'History',
    expectedText: DICTATION.text,
    expectedFreeText: 'Unlock History',
  },
  {
    name: 'Meetings',
    expectedText: 'Record a meeting',
    expectedFreeText: PAYWALL_TEXT,
  },
  { name: 'Translate', expectedText: 'Paste', expectedFreeText: PAYWALL_TEXT },
  { name: 'Settings', expectedText: 'Delete all data' },
]

const STACK_SCREENS: ScreenCase[] = [
  {
    name: 'Backup',
    expectedText: 'Export backup',
    expectedFreeText: PAYWALL_TEXT,
  },
  { name: 'Calendar', expectedText: '15', expectedFreeText: PAYWALL_TEXT },
  { name: 'Dictation', expectedText: 'Listening…' },
  {
    name: 'DictationDetail',
    params: { dictationId: DICTATION.id },
    expectedText: 'Tap the text to edit it.',
    expectedFreeText: PAYWALL_TEXT,
  },
  { name: 'DictationSettings', expectedText: 'Remove fillers' },
  { name: 'KeyboardModeReady', expectedText: 'Turn on Keyboard Mode?' },
  { name: 'KeyboardSettings', expectedText: 'Autocorrect' },
  { name: 'LanguagePacks', expectedText: /French/ },
  { name: 'Licenses', expectedText: 'Models and data' },
  {
    name: 'MeetingDetail',
    params: { meetingId: MEETING.id },
    expectedText: MEETING.summary,
    expectedFreeText: PAYWALL_TEXT,
  },
  { name: 'MeetingRecorder', expectedText: 'Ask everyone first' },
  { name: 'MicrophoneDenied', expectedText: 'Open Settings' },
  { name: 'Models', expectedText: 'Max' },
  { name: 'Onboarding', expectedText: 'Get started' },
  // It closes at once for a subscriber, which leaves Home.
  { name: 'Paywall', expectedText: 'Dictate', expectedFreeText: PAYWALL_TEXT },
  { name: 'Places', expectedText: 'Office', expectedFreeText: PAYWALL_TEXT },
  { name: 'Privacy', expectedText: 'Crash reports' },
  { name: 'Vocabulary', expectedText: 'Quan', expectedFreeText: PAYWALL_TEXT },
  { name: 'VoiceStudio', expectedText: 'Edge glow' },
]

function openScreen(name: string) {
  const stackScreen = STACK_SCREENS.find((entry) => entry.name === name)
  return stackScreen
    ? openRoute(name, stackScreen.params)
    : openRoute('Tabs', { screen: name })
}

it('has a case for every route', async () => {
  await renderApp()

  expect(new Set(getRootNavigation().getState().routeNames)).toEqual(
    new Set(['Tabs', ...STACK_SCREENS.map(({ name }) => name)])
  )
})

describe.each([...TABS, ...STACK_SCREENS])(
  '$name',
  ({ name, expectedText, expectedFreeText = expectedText }) => {
    it('renders for a subscriber', async () => {
      const app = await renderApp()

      await openScreen(name)

      expect(app.listDefects()).toEqual([])
      expect(screen.queryAllByText(expectedText)).not.toHaveLength(0)
    })

    it('renders for a free user', async () => {
      const app = await renderApp({ isSubscribed: false })

      await openScreen(name)

      expect(app.listDefects()).toEqual([])
      expect(screen.queryAllByText(expectedFreeText)).not.toHaveLength(0)
    })
  }
)

it.each([
  ['Backup', 'Restore', 'Choose file'],
  ['DictationSettings', 'Dictation language', 'Detect automatically'],
  ['History', 'App', 'Any app'],
  ['KeyboardModeReady', 'Turn on', 'Keyboard Mode is on'],
  ['MeetingDetail', 'Transcript', MEETING.segments[0].text],
  ['MeetingDetail', 'Actions', MEETING.actionItems[0].text],
  ['MeetingDetail', 'More options', 'Delete the meeting'],
  ['MeetingDetail', MEETING.summary, 'Edit the summary'],
  ['Places', 'Office', 'Edit place'],
  ['Vocabulary', 'Add a term', 'New term'],
])(
  'renders %s after a press on "%s"',
  async (name, pressedText, expectedText) => {
    const app = await renderApp()
    await openScreen(name)

    await pressText(pressedText)

    expect(app.listDefects()).toEqual([])
    expect(screen.queryAllByText(expectedText)).not.toHaveLength(0)
  }
)

it.each([2, 3, 4, 5])('renders step %i of onboarding', async (stepNumber) => {
  const app = await renderApp()
  app.runtime.onboardingStore.setState({ stepIndex: stepNumber - 1 })

  await openScreen('Onboarding')

  expect(app.listDefects()).toEqual([])
  expect(screen.getByLabelText(`Step ${stepNumber} of 5`)).toBeOnTheScreen()
})

it('renders the keyboard in Voice Studio', async () => {
  const app = await renderApp()
  await openScreen('VoiceStudio')
  await pressText('Keyboard')

  await emitLayout(KeyboardPreview)

  expect(app.listDefects()).toEqual([])
  expect(
    screen.getByText(/^q$/i, { includeHiddenElements: true })
  ).toBeOnTheScreen()
})

it('closes the microphone when the keyboard’s last model is deleted', async () => {
  const { runtime, services } = await renderApp()
  await runAndSettle(runtime.keyboardMode.turnOn)

  await runAndSettle(() => runtime.modelLibrary.deleteModel('micro'))

  expect(services.microphone.isOpen()).toBe(false)
})

describe('a purchase after a locked widget', () => {
  async function pressLockedWidget(action: string) {
    const { runtime, services } = await renderApp({ isSubscribed: false })
    const { linkToken } = JSON.parse(
      services.sharedContainer.documents.get('widget')!
    )
    await runAndSettle(() =>
      services.links.emitUrl(`orbquill://widget/${action}?token=${linkToken}`)
    )
    return () => runAndSettle(() => runtime.subscription.purchasePlan('yearly'))
  }

  const listOpenRoutes = () =>
    getRootNavigation()
      .getState()
      .routes.map(({ name }: { name: string }) => name)

  it('continues to the widget’s screen', async () => {
    const purchasePlan = await pressLockedWidget('calendar')

    await purchasePlan()

    expect(listOpenRoutes()).toEqual(['Tabs', 'Calendar'])
  })

  it('does not start a dictation', async () => {
    const purchasePlan = await pressLockedWidget('dictate')

    await purchasePlan()

    expect(listOpenRoutes()).toEqual(['Tabs'])
  })

  it('ignores the widget once its Paywall was closed', async () => {
    const purchasePlan = await pressLockedWidget('calendar')
    await pressText('Close')

    await purchasePlan()

    expect(listOpenRoutes()).toEqual(['Tabs'])
  })
})
