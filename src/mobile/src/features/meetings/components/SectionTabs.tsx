import { useEffect, useRef } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { ScrollView } from 'react-native'
import { Chip } from '@/components/Chip'
import { ChipBar } from '@/components/ChipBar'
import { SECTIONS } from '../sections'
import type { Section } from '../sections'

/** Leaves part of the previous tab in view, as a sign that the bar scrolls. */
const SELECTED_TAB_OFFSET = 100

interface SectionTabsProps {
  selectedSection: Section
  onSelect(section: Section): void
}

export function SectionTabs({
  selectedSection,
  onSelect,
}: SectionTabsProps): ReactElement {
  const { t } = useTranslation('meetings')
  const barRef = useRef<ScrollView>(null)
  const offsetsRef = useRef(new Map<Section, number>())

  useEffect(() => {
    const offset = offsetsRef.current.get(selectedSection) ?? 0
    barRef.current?.scrollTo({ x: Math.max(0, offset - SELECTED_TAB_OFFSET) })
  }, [selectedSection])

  return (
    <ChipBar ref={barRef}>
      {SECTIONS.map((section) => (
        <View
          key={section}
          onLayout={({ nativeEvent }) =>
            offsetsRef.current.set(section, nativeEvent.layout.x)
          }
        >
          <Chip
            role="tab"
            label={t(`sections.${section}`)}
            isSelected={section === selectedSection}
            onPress={() => onSelect(section)}
          />
        </View>
      ))}
    </ChipBar>
  )
}
