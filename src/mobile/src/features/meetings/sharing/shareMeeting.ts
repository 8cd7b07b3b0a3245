import { Buffer } from 'buffer'
import type { AppServices } from '@/services/AppServices'
import type { PageLayout } from '@/services/PdfRenderer'
import { MEETING_AUDIO_DIRECTORY } from '../storage/meetingPaths'
import { formatMeetingHtml } from './formatMeetingHtml'
import { formatMeetingText } from './formatMeetingText'
import type { MeetingDocument } from './meetingDocument'

const A4_LAYOUT: PageLayout = { widthPt: 595, heightPt: 842, marginPt: 54 }
const LETTER_LAYOUT: PageLayout = { widthPt: 612, heightPt: 792, marginPt: 54 }
const LETTER_REGION = /-(US|CA|MX)\b/

/** Android refuses an intent of a few hundred kilobytes, so longer text is shared as a file. */
const MAX_MESSAGE_LENGTH = 50_000

/** At four bytes a code point, this stays under the file systems' limit of 255 bytes. */
const MAX_FILE_NAME_LENGTH = 60

const MIME_TYPES = { pdf: 'application/pdf', txt: 'text/plain' }

type SharingServices = Pick<
  AppServices,
  'device' | 'fileStore' | 'pdfRenderer' | 'shareSheet'
>

function createFileName(title: string): string {
  const words = title.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}’-]*/gu) ?? [
    'Orbquill',
  ]
  return [...words.join(' ')].slice(0, MAX_FILE_NAME_LENGTH).join('').trim()
}

async function shareBytes(
  { fileStore, shareSheet }: SharingServices,
  title: string,
  extension: keyof typeof MIME_TYPES,
  bytes: Uint8Array
): Promise<void> {
  // Beside the recordings, a file that a killed process leaves is deleted at the next launch.
  const path = `${MEETING_AUDIO_DIRECTORY}/${createFileName(title)}.${extension}`
  await fileStore.deleteFile(path)
  await fileStore.appendBytes(path, bytes)
  await shareSheet.shareFile({ path, mimeType: MIME_TYPES[extension] })
}

export function shareMeetingText(
  services: SharingServices,
  document: MeetingDocument
): Promise<void> {
  const text = formatMeetingText(document)
  return text.length <= MAX_MESSAGE_LENGTH
    ? services.shareSheet.shareText(text)
    : shareBytes(services, document.title, 'txt', Buffer.from(text))
}

export async function shareMeetingPdf(
  services: SharingServices,
  document: MeetingDocument
): Promise<void> {
  const layout = LETTER_REGION.test(services.device.languageTags[0])
    ? LETTER_LAYOUT
    : A4_LAYOUT
  const bytes = await services.pdfRenderer.renderPdf(
    formatMeetingHtml(document),
    layout
  )
  await shareBytes(services, document.title, 'pdf', bytes)
}
