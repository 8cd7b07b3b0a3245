import type { i18n as I18n } from 'i18next'
import type { RepositoryDependencies } from '@/database/createRecordWriter'
import type { DictationDependencies } from '@/features/dictation/session/types'
import type { ModelLibrary } from '@/features/models/createModelLibrary'
import type { KeepAwake } from '@/services/KeepAwake'

export interface MeetingDependencies
  extends
    RepositoryDependencies,
    Pick<
      DictationDependencies,
      | 'audioCapture'
      | 'speechPipeline'
      | 'errorReporter'
      | 'fileStore'
      | 'getTerms'
      | 'findCurrentPlace'
    > {
  modelLibrary: Pick<
    ModelLibrary,
    'getActiveModel' | 'listUsableModels' | 'removeIfCorrupt'
  >
  keepAwake: KeepAwake
  i18n: I18n
}
