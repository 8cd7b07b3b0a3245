import type { EngineContext } from '../engine/types'
import type { CommittedWord } from '../prediction/types'

export const LEARNED_WORDS_STORAGE_KEY = 'learned-words'

/** Serializing waits for a pause in typing, so that it never delays a key. */
const PERSIST_DELAY_MS = 3000
const PERSIST_TIMER_ID = 'persist-learned-words'

export function persistLearnedWords({
  predictor,
  timers,
  emitEffect,
}: EngineContext): void {
  timers.cancel(PERSIST_TIMER_ID)
  const content = predictor.takeLearnedWordsSnapshot()
  if (content !== null)
    emitEffect({ type: 'persist', key: LEARNED_WORDS_STORAGE_KEY, content })
}

function schedulePersist(context: EngineContext): void {
  context.timers.start(PERSIST_TIMER_ID, PERSIST_DELAY_MS, () =>
    persistLearnedWords(context)
  )
}

export function recordWord(context: EngineContext, word: CommittedWord): void {
  context.predictor.recordWord(word)
  schedulePersist(context)
}

export function recordRevertedCorrection(
  context: EngineContext,
  typedWord: string
): void {
  context.predictor.recordRevertedCorrection(typedWord)
  schedulePersist(context)
}

export function removeLearnedWord(context: EngineContext, word: string): void {
  context.predictor.removeLearnedWord(word)
  context.state.learnedWordsRevision++
  persistLearnedWords(context)
}

export function resetLearnedWords(context: EngineContext): void {
  context.predictor.resetLearnedWords()
  context.state.learnedWordsRevision++
  persistLearnedWords(context)
}
