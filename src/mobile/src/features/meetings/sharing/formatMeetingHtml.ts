import escapeHtml from 'escape-html'
import { LIGHT_COLORS } from '@/components/colors'
import { formatElapsedTime } from '@/utils/formatElapsedTime'
import type { Section, SectionItem } from '../sections'
import type { DocumentSection, MeetingDocument } from './meetingDocument'

const { border, primary, textPrimary, textSecondary } = LIGHT_COLORS

// The system's fonts cover every script. Markers use no fill, since printing drops backgrounds.
const STYLE_SHEET = `
  body { margin: 0; color: ${textPrimary}; font: 10.5pt/1.5 system-ui, sans-serif;
    overflow-wrap: anywhere; -webkit-text-size-adjust: none }
  h1 { margin: 0; font-size: 22pt; line-height: 1.2 }
  h2 { margin: 20pt 0 8pt; padding-bottom: 4pt; border-bottom: 1pt solid ${border};
    color: ${primary}; font-size: 13pt; break-after: avoid }
  p { margin: 4pt 0; color: ${textSecondary} }
  .item { display: flex; align-items: baseline; gap: 8pt; margin: 6pt 0; break-inside: avoid }
  .text { flex: 1; white-space: pre-wrap }
  .marker { width: 11pt; color: ${primary}; text-align: center }
  time { color: ${textSecondary}; font-size: 9pt; font-variant-numeric: tabular-nums }
  time:first-child { width: 38pt }`

const CONTENT_SECURITY_POLICY = `default-src 'none'; style-src 'unsafe-inline'`

/** U+FE0E keeps the phones from drawing the box as an emoji. */
const CHECKED_BOX = '☑\uFE0E'

function formatItem(
  section: Section,
  { text, startSec, done }: SectionItem
): string {
  const content = `<span class="text">${escapeHtml(text)}</span>`
  const time =
    startSec === null ? '' : `<time>${formatElapsedTime(startSec)}</time>`
  if (section === 'summary' || section === 'transcript') return time + content
  const checkbox = done ? CHECKED_BOX : '☐'
  const marker = section === 'actionItems' ? checkbox : '•'
  return `<span class="marker">${marker}</span>${content}${time}`
}

function formatSection(
  { name, heading, items }: DocumentSection,
  emptyLabel: string
): string {
  const rows = items.map(
    (item) => `<div class="item" dir="auto">${formatItem(name, item)}</div>`
  )
  const body = rows.join('\n') || `<p>${escapeHtml(emptyLabel)}</p>`
  return `<h2>${escapeHtml(heading)}</h2>\n${body}`
}

export function formatMeetingHtml({
  title,
  subtitle,
  language,
  emptyLabel,
  sections,
}: MeetingDocument): string {
  return `<!doctype html>
<html lang="${escapeHtml(language)}">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${escapeHtml(title)}</title>
<style>${STYLE_SHEET}</style>
<h1 dir="auto">${escapeHtml(title)}</h1>
<p>${escapeHtml(subtitle)}</p>
${sections.map((section) => formatSection(section, emptyLabel)).join('\n')}
`
}
