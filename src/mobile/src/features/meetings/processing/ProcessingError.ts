import { CodedError } from '@/utils/CodedError'

export type ProcessingErrorCode = 'noModel' | 'modelCorrupt' | 'engineFailed'

export class ProcessingError extends CodedError<ProcessingErrorCode> {
  override name = 'ProcessingError'
}
