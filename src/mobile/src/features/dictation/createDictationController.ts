import type { StoreApi } from 'zustand/vanilla'
import { shallow } from 'zustand/vanilla/shallow'
import { createId } from '@/utils/createId'
import { createProgressTracker } from '@/utils/createProgressTracker'
import type { ProgressTracker } from '@/utils/createProgressTracker'
import { createSerialQueue } from '@/utils/createSerialQueue'
import { createSessionControls } from './session/createSessionControls'
import { runSession, selectModel } from './session/runSession'
import type {
  DictationDependencies,
  Session,
  SessionProgress,
} from './session/types'
import { recoverDictations } from './storage/recoverDictations'
import type {
  DictationHandle,
  DictationOrigin,
  DictationOutcome,
  DictationRequest,
  DictationStarter,
} from './types'

export const INITIAL_PROGRESS: SessionProgress = {
  status: 'starting',
  partialText: '',
  recordedSec: 0,
  decodedSec: 0,
  isBehind: false,
}

export interface DictationState {
  /** The running dictations. One can record while earlier ones are transcribed. */
  progressById: ReadonlyMap<string, SessionProgress>
}

export interface SessionHandle extends DictationHandle {
  dictationId: string
}

export interface DictationController extends DictationStarter {
  store: StoreApi<DictationState>
  startDictation(request: DictationRequest): SessionHandle
  /** Records more audio after what an unfinished dictation holds. */
  continueDictation(
    dictationId: string,
    request: DictationRequest
  ): SessionHandle
  /** Transcribes the audio of an unfinished or failed dictation, with no microphone. */
  finishDictation(dictationId: string): SessionHandle
  /** Resolves once no dictation is left to write a row or a file. */
  cancelAll(): Promise<void>
  /** Call it when a dictation from `origin` is likely. */
  preloadModel(origin: DictationOrigin): void
}

function isRecording({ mode, controls }: Session): boolean {
  return mode !== 'finish' && !controls.isEndRequested()
}

function updateProgress(
  tracker: ProgressTracker<SessionProgress>,
  { dictationId, request }: Session,
  changes: Partial<SessionProgress>
): void {
  const previous = tracker.getProgress(dictationId)
  if (previous === undefined) return
  const progress = { ...previous, ...changes }
  if (shallow(previous, progress)) return
  tracker.setProgress(dictationId, progress)

  const { status, partialText } = progress
  const isUnchanged =
    status === previous.status && partialText === previous.partialText
  if (status !== 'starting' && !isUnchanged)
    request.onProgress?.({ status, partialText })
}

/** Resolves once the dictations that the last run left behind are recovered. */
export async function createDictationController(
  dependencies: DictationDependencies
): Promise<DictationController> {
  const {
    repository,
    fileStore,
    errorReporter,
    modelSelector,
    speechPipeline,
  } = dependencies
  await recoverDictations(repository, fileStore).catch(
    errorReporter.reportError
  )

  const outcomesBySession = new Map<Session, Promise<DictationOutcome>>()
  const tracker = createProgressTracker<SessionProgress>()
  const enqueueRecording = createSerialQueue()

  function hasConflict(session: Session): boolean {
    if (tracker.getProgress(session.dictationId)) return true
    return (
      isRecording(session) && [...outcomesBySession.keys()].some(isRecording)
    )
  }

  async function trackSession(session: Session): Promise<DictationOutcome> {
    if (hasConflict(session))
      return { status: 'error', errorCode: 'microphoneBusy' }
    tracker.setProgress(session.dictationId, INITIAL_PROGRESS)
    const outcome = runSession(dependencies, session, enqueueRecording)
    outcomesBySession.set(session, outcome)
    await outcome
    outcomesBySession.delete(session)
    tracker.setProgress(session.dictationId, null)
    return outcome
  }

  function startSession(
    mode: Session['mode'],
    dictationId: string,
    request: DictationRequest
  ): SessionHandle {
    const controls = createSessionControls()
    const session: Session = {
      mode,
      dictationId,
      request,
      controls,
      updateProgress: (changes) => updateProgress(tracker, session, changes),
    }
    return {
      dictationId,
      outcome: trackSession(session),
      stop: controls.stop,
      cancel: controls.cancel,
    }
  }

  return {
    store: tracker.store,
    startDictation: (request) => startSession('new', createId(), request),
    continueDictation: (dictationId, request) =>
      startSession('continue', dictationId, request),
    finishDictation: (dictationId) =>
      startSession('finish', dictationId, {
        origin: 'app',
        startedAtMs: Date.now(),
      }),
    async cancelAll() {
      for (const { controls } of outcomesBySession.keys()) controls.cancel()
      await Promise.all(outcomesBySession.values())
    },
    preloadModel(origin) {
      const model = selectModel(modelSelector, origin)
      if (model) void speechPipeline.preloadModel(model)
    },
  }
}
