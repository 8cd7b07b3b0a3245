import { useLayoutEffect, useRef } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
import { AppText } from '@/components/AppText'
import { useColors } from '@/components/colors'
import { Icon } from '@/components/Icon'
import { SCREEN_PADDING } from '@/components/metrics'
import type { HistoryItem } from '../types'
import { HistoryRow } from './HistoryRow'

/** Past the Delete label, so that a slanted scroll does not reach it. */
const DELETE_DISTANCE = 120

interface SwipeableRowProps {
  item: HistoryItem
  onDelete(item: HistoryItem): void
}

export function SwipeableRow({
  item,
  onDelete,
}: SwipeableRowProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null)
  // FlashList reuses the open row of a deleted item for another item.
  useLayoutEffect(() => swipeableRef.current?.reset(), [item.id])
  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      rightThreshold={DELETE_DISTANCE}
      overshootRight={false}
      renderRightActions={() => <DeleteIndicator />}
      onSwipeableWillOpen={() => onDelete(item)}
    >
      <HistoryRow item={item} onDelete={() => onDelete(item)} />
    </ReanimatedSwipeable>
  )
}

function DeleteIndicator(): ReactElement {
  const { t } = useTranslation()
  return (
    <View
      aria-hidden
      style={[styles.indicator, { backgroundColor: useColors().dangerSubtle }]}
    >
      <Icon name="trash-2" color="danger" />
      <AppText variant="bodyStrong" color="danger">
        {t('delete')}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  indicator: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    paddingHorizontal: SCREEN_PADDING,
  },
})
