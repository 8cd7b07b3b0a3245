import { useEffect, useRef, useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import type { ScrollView } from 'react-native'
import { Chip } from '@/components/Chip'
import { ChipBar } from '@/components/ChipBar'
import { SECTIONS } from '../sections'
import type { Section } from '../sections'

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
  const [centers, setCenters] = useState<Partial<Record<Section, number>>>({})
  const selectedCenter = centers[selectedSection] ?? 0
  const { width } = useWindowDimensions()

  // Centering leaves the neighbors in view, as a sign that the bar scrolls.
  useEffect(() => {
    barRef.current?.scrollTo({ x: Math.max(0, selectedCenter - width / 2) })
  }, [selectedCenter, width])

  return (
    <ChipBar ref={barRef}>
      {SECTIONS.map((section) => (
        <View
          key={section}
          onLayout={({ nativeEvent: { layout } }) =>
            setCenters((previous) => ({
              ...previous,
              [section]: layout.x + layout.width / 2,
            }))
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
