import type { DictationErrorCode } from '@orbquill/contracts/handoff'
import { CodedError } from '@/utils/CodedError'

export class DictationError extends CodedError<DictationErrorCode> {
  override name = 'DictationError'
}
