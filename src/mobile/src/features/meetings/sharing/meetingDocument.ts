import type { TFunction } from 'i18next'
import type { Meeting } from '../meetingSchema'
import { getSectionItems, LIST_SECTIONS } from '../sections'
import type { Section, SectionItem } from '../sections'

/** The transcript comes last, since it can fill dozens of pages. */
const DOCUMENT_SECTIONS: Section[] = ['summary', ...LIST_SECTIONS, 'transcript']

export interface DocumentSection {
  name: Section
  heading: string
  items: SectionItem[]
}

/** A meeting with its labels translated, ready for either output format. */
export interface MeetingDocument {
  title: string
  subtitle: string
  language: string
  emptyLabel: string
  sections: DocumentSection[]
}

export function createMeetingDocument(
  meeting: Meeting,
  subtitle: string,
  t: TFunction<'meetings'>
): MeetingDocument {
  return {
    title: meeting.title,
    subtitle,
    language: meeting.language,
    emptyLabel: t('noneFound'),
    sections: DOCUMENT_SECTIONS.map((name) => ({
      name,
      heading: t(`sections.${name}`),
      items: getSectionItems(meeting, name),
    })),
  }
}
