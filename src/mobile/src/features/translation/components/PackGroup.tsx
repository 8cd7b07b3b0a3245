import type { ReactElement } from 'react'
import { RowGroup } from '@/components/RowGroup'
import { SectionHeader } from '@/components/SectionHeader'
import type { PackItem } from '../listPackItems'
import { PackRow } from './PackRow'

interface PackGroupProps {
  title?: string
  items: PackItem[]
}

export function PackGroup({
  title,
  items,
}: PackGroupProps): ReactElement | null {
  if (items.length === 0) return null
  return (
    <>
      {title ? <SectionHeader title={title} /> : null}
      <RowGroup>
        {items.map((item) => (
          <PackRow key={item.pack.id} item={item} />
        ))}
      </RowGroup>
    </>
  )
}
