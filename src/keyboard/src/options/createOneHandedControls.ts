import type { Component, EngineContext } from '../engine/types'
import type { Frame, ViewLayer } from '../protocol'
import { splitColumns, splitRows } from '../utils/geometry'
import { memoizeLast } from '../utils/memoizeLast'
import { renderIconButton } from '../view/elements'
import type { Theme } from '../view/themes'

const SWITCH_SIDE_ID = 'one-handed-switch'
const FULL_WIDTH_ID = 'one-handed-exit'

/** The two buttons in the space beside one-handed keys. */
export function createOneHandedControls(context: EngineContext): Component {
  const { preferences, labels } = context

  function isOnRight(): boolean {
    return preferences.get().oneHandedSide === 'right'
  }

  const renderLayer = memoizeLast((frame: Frame, theme: Theme): ViewLayer => {
    const [column] = splitColumns(frame, [44])
    const [exitFrame, , switchFrame] = splitRows(column, [56, 16, 56])
    const color = theme.textSecondary
    const elements = [
      ...renderIconButton(FULL_WIDTH_ID, exitFrame, {
        name: 'maximize-2',
        label: labels.options.fullWidth,
        size: 20,
        color,
      }),
      ...renderIconButton(SWITCH_SIDE_ID, switchFrame, {
        name: isOnRight() ? 'chevron-left' : 'chevron-right',
        label: labels.options.switchSide,
        size: 28,
        color,
      }),
    ]
    return { id: 'one-handed', frame, elements }
  })

  return {
    render() {
      const { gutterFrame } = context.getMetrics()
      return gutterFrame ? [renderLayer(gutterFrame, context.getTheme())] : []
    },
    activate(elementId) {
      const otherSide = isOnRight() ? 'left' : 'right'
      preferences.update({
        oneHandedSide: elementId === SWITCH_SIDE_ID ? otherSide : null,
      })
    },
  }
}
