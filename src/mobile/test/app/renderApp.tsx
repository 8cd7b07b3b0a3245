import {
  act,
  fireEvent,
  renderAsync,
  screen,
} from '@testing-library/react-native'
import type { ElementType, ReactElement } from 'react'
import { Platform } from 'react-native'
import { onTestFinished, vi } from 'vitest'
import { getFilePath } from '@/features/downloads/localFiles'
import { createAppLoader } from '@/runtime/createAppLoader'
import type { AppLoader } from '@/runtime/createAppLoader'
import type { AppServices } from '@/services/AppServices'
import { App } from '../../App'
import { insertStoredRecords } from '../backup/storedRecords'
import { createFakeDevice } from '../createFakeDevice'
import { createFakeServices } from '../createFakeServices'
import { createDictation } from '../dictation/createDictation'
import { createMeeting } from '../meetings/createMeeting'
import { createSpeechModel } from '../models/createSpeechModel'
import { createPlace } from '../places/createPlace'
import { createReceipt } from '../subscription/createFakeBilling'
import { MODEL_FILE } from '../translation/createLanguagePack'
import { createTerm } from '../vocabulary/createTerm'
import { findNativeViolations } from './findNativeViolations'

export const DICTATION = createDictation({ sourceApp: 'Notes' })
export const MEETING = createMeeting()
const MODEL = createSpeechModel({ ...MODEL_FILE, voiceDetector: MODEL_FILE })

/** An onboarded phone with a model and one record of each kind. */
async function startLoader(services: AppServices) {
  const loader = createAppLoader(services)
  const runtime = await loader.getRuntime()
  runtime.onboardingStore.setState({ isCompleted: true })
  await runtime.subscription.checkEntitlement()
  await services.fileStore.appendBytes(
    getFilePath(`models/${MODEL.id}`, MODEL),
    new Uint8Array(MODEL.sizeBytes)
  )
  await runtime.modelLibrary.downloadModel(MODEL)
  await insertStoredRecords(services.database, {
    dictations: [DICTATION],
    meetings: [MEETING],
    places: [createPlace()],
    terms: [createTerm()],
  })
  runtime.recordChanges.emit()
  return loader
}

/** Runs `action`, then the queries and effects that it starts. */
export async function runAndSettle(action: () => unknown) {
  await act(async () => void action())
  // A query's result can mount a component with a query of its own.
  for (let renderCount = 0; renderCount < 3; renderCount++) {
    await act(() => vi.advanceTimersByTimeAsync(20))
  }
}

export function getRootNavigation() {
  const [rootScreen] = screen.UNSAFE_root.findAll(
    ({ props }) => props.route && props.navigation,
    { deep: false }
  )
  return rootScreen.props.navigation
}

export function openRoute(routeName: string, params?: object) {
  return runAndSettle(() => getRootNavigation().navigate(routeName, params))
}

export function pressText(text: string) {
  const [element] = [
    ...screen.queryAllByLabelText(text),
    ...screen.queryAllByText(text),
  ]
  if (!element) throw new Error(`no element has the label or text "${text}"`)
  return runAndSettle(() => fireEvent.press(element))
}

/** Nothing computes a layout here, so a component that waits for one is given a phone's width. */
export function emitLayout(component: ElementType) {
  const [view] = screen.UNSAFE_root.findByType(component).children
  const layout = { x: 0, y: 0, width: 390, height: 300 }
  return runAndSettle(() =>
    fireEvent(view, 'layout', { nativeEvent: { layout } })
  )
}

export async function renderApp({
  isSubscribed = true,
  renderRoot = (loader: AppLoader): ReactElement => <App loader={loader} />,
} = {}) {
  vi.useFakeTimers({
    toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'],
  })
  const services = createFakeServices()
  services.device = createFakeDevice({
    platform: Platform.OS as 'ios' | 'android',
  })
  services.billing.receipts = isSubscribed ? [createReceipt('active')] : []
  const errorSpies = [
    vi.spyOn(console, 'error'),
    vi.spyOn(console, 'warn'),
    services.errorReporter.reportError,
  ]
  const loader = await startLoader(services)
  const view = await renderAsync(renderRoot(loader))
  onTestFinished(async () => {
    await view.unmountAsync()
    vi.useRealTimers().restoreAllMocks()
  })
  await runAndSettle(() => {})

  return {
    services,
    runtime: await loader.getRuntime(),
    /** Every warning and reported error so far, and the current tree's violations. */
    listDefects: () => [
      ...errorSpies.flatMap((spy) => spy.mock.calls),
      ...findNativeViolations(view.toJSON()),
    ],
  }
}
