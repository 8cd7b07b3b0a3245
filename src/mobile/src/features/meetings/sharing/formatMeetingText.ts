import { formatElapsedTime } from '@/utils/formatElapsedTime'
import type { Section, SectionItem } from '../sections'
import type { MeetingDocument } from './meetingDocument'

function formatItem(
  section: Section,
  { text, startSec, done }: SectionItem
): string {
  if (section === 'summary') return text
  if (section === 'transcript')
    return `[${formatElapsedTime(startSec ?? 0)}] ${text}`
  if (section === 'actionItems') return `${done ? '☑' : '☐'} ${text}`
  return `• ${text}`
}

export function formatMeetingText({
  title,
  subtitle,
  emptyLabel,
  sections,
}: MeetingDocument): string {
  const blocks = sections.map(({ name, heading, items }) => {
    const lines = items.map((item) => formatItem(name, item))
    return `${heading}\n${lines.join('\n') || emptyLabel}`
  })
  return [`${title}\n${subtitle}`, ...blocks].join('\n\n')
}
