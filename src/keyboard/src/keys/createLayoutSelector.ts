import type { KeyboardLanguage } from '@orbquill/contracts/keyboardSettings'
import type { EngineContext } from '../engine/types'
import { buildLayout } from '../layout/buildLayout'
import { WIDE_WIDTH } from '../layout/computeMetrics'
import type { Metrics } from '../layout/computeMetrics'
import { getKeyGeometry } from '../layout/hitTesting'
import type { Layout, Page } from '../layout/types'
import type { Preferences } from '../options/createPreferenceStore'
import type { KeyGeometry } from '../prediction/types'
import type { FieldType } from '../protocol'
import { memoizeLast } from '../utils/memoizeLast'

export interface LayoutSelector {
  getPage(): Page
  setPage(page: Page): void
  getLayout(): Layout
  /** Passes the current languages and key positions to the predictor, if they changed. */
  configurePredictor(): void
}

export function createLayoutSelector(context: EngineContext): LayoutSelector {
  const { preferences, predictor, state } = context
  let page: Page = 'letters'
  let configuredLayout: Layout | null = null
  let geometry: KeyGeometry | null = null
  let configurationJson = ''

  const getCachedLayout = memoizeLast(
    (
      currentPage: Page,
      metrics: Metrics,
      fieldType: FieldType,
      { typingOptions }: Preferences
    ) =>
      buildLayout(
        currentPage,
        {
          language: preferences.getLayoutLanguage(),
          fieldType,
          hasNumberRow: typingOptions.numberRow,
          hasGlobeKey: state.environment.needsGlobeKey,
          hasLanguageKey: preferences.getEnabledLanguages().length > 1,
          isWide: metrics.keysFrame.width >= WIDE_WIDTH,
        },
        metrics
      )
  )

  function getLayout(): Layout {
    return getCachedLayout(
      page,
      context.getMetrics(),
      state.field.type,
      preferences.get()
    )
  }

  /** The layout's language and the first other enabled one. */
  function getPredictionLanguages(): KeyboardLanguage[] {
    return [
      ...new Set([
        preferences.getLayoutLanguage(),
        ...preferences.getEnabledLanguages(),
      ]),
    ].slice(0, 2)
  }

  return {
    getLayout,
    getPage: () => page,
    setPage(nextPage) {
      page = nextPage
    },
    configurePredictor() {
      if (getLayout() === configuredLayout) return
      configuredLayout = getLayout()
      geometry = getKeyGeometry(configuredLayout) ?? geometry
      const languages = getPredictionLanguages()
      const json = JSON.stringify([languages, geometry])
      if (json === configurationJson) return
      configurationJson = json
      predictor.setLanguages(languages)
      if (geometry) predictor.setGeometry(geometry)
    },
  }
}
