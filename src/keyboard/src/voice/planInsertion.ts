import { fitDictation, getReplacedSuffix } from '../insertion/fitDictation'
import type { DictationContext } from '../insertion/types'

export interface Insertion {
  /** The end of the text before the cursor that `text` replaces. */
  replacedSuffix: string
  text: string
}

export function planInsertion(
  dictatedText: string,
  context: DictationContext
): Insertion {
  const text = fitDictation({ ...context, text: dictatedText })
  return {
    replacedSuffix: getReplacedSuffix(
      context.textBefore,
      text,
      context.language
    ),
    text,
  }
}
