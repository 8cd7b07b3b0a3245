import { widgetDocumentSchema } from '@orbquill/contracts/widget'
import type { WidgetDocument } from '@orbquill/contracts/widget'
import { subDays } from 'date-fns/subDays'
import type { DictationRepository } from '@/features/dictation/storage/createDictationRepository'
import {
  createDocumentPublisher,
  readDocument,
} from '@/features/handoff/documents'
import type { AccessStore } from '@/features/subscription/types'
import type { AppServices } from '@/services/AppServices'
import { createCoalescedTask } from '@/utils/createCoalescedTask'
import type { Emitter, Unsubscribe } from '@/utils/createEmitter'
import { formatLocalDate } from '@/utils/formatLocalDate'

const CHART_DAY_COUNT = 7

export interface WidgetPublisher {
  /** Resolves with whether the widgets hold `token`, and then replaces it, so that it works once. */
  redeemLinkToken(token: string | null): Promise<boolean>
}

interface WidgetDependencies extends Pick<
  AppServices,
  'sharedContainer' | 'device' | 'lifecycle' | 'errorReporter'
> {
  dictationRepository: Pick<DictationRepository, 'getWordCount'>
  accessStore: AccessStore
  recordChanges: Emitter<void>
  /** Unix milliseconds. Null without a subscription. */
  getUnlockedUntil(): number | null
  subscribeToVerdicts(listener: () => void): Unsubscribe
}

/** Keeps the `widget` document current for the life of the process. */
export function createWidgetPublisher(
  dependencies: WidgetDependencies
): WidgetPublisher {
  const { sharedContainer, device, dictationRepository } = dependencies
  const writeWidget = createDocumentPublisher<WidgetDocument>(
    dependencies,
    'widget'
  )
  // The link that launches the app carries the token of the previous process.
  const initialToken = readDocument(
    sharedContainer,
    'widget',
    widgetDocumentSchema
  )
    .catch(() => null)
    .then((document) => document?.linkToken ?? device.createSecureToken())
  let replacementToken: string | null = null

  async function readWordCounts(): Promise<WidgetDocument['wordCountsByDate']> {
    const today = new Date()
    const dates = Array.from({ length: CHART_DAY_COUNT }, (_, index) =>
      subDays(today, index)
    )
    const entries = dates.map(async (date) => [
      formatLocalDate(date),
      await dictationRepository.getWordCount(date),
    ])
    return Object.fromEntries(await Promise.all(entries))
  }

  async function publishWidget(): Promise<void> {
    const unlockedUntil = dependencies.getUnlockedUntil()
    const hasChanged = await writeWidget({
      version: 1,
      unlockedUntil,
      wordCountsByDate: unlockedUntil === null ? {} : await readWordCounts(),
      linkToken: replacementToken ?? (await initialToken),
    })
    // iOS limits how often an app in the background may reload its widgets.
    if (hasChanged) sharedContainer.reloadWidgets()
  }

  const schedulePublication = createCoalescedTask(
    publishWidget,
    dependencies.errorReporter
  )
  dependencies.recordChanges.subscribe(schedulePublication)
  dependencies.accessStore.subscribe(schedulePublication)
  dependencies.subscribeToVerdicts(schedulePublication)
  // A clock change moves the chart's dates and `unlockedUntil`.
  dependencies.lifecycle.subscribeToForeground(schedulePublication)
  schedulePublication()

  return {
    async redeemLinkToken(token) {
      const firstToken = await initialToken
      if (token !== (replacementToken ?? firstToken)) return false
      replacementToken = device.createSecureToken()
      schedulePublication()
      return true
    },
  }
}
