// Whisper was trained on subtitles, and writes their closing lines over silence.

/** The rest of a sentence. A period inside "Amara.org" does not end it. */
const SENTENCE_REST = String.raw`(?:[^.!?。\n]|\.(?=\w)){0,80}`
const SENTENCE_START = String.raw`(^|[.!?…] |[。！？\n] ?)`

const COMMUNITY_CREDITS = [
  'subtitles (?:made )?by the amara\\.org community',
  "sous-titres (?:réalisés |faits )?(?:par|para) la communauté d['’]amara\\.org",
  'untertitel(?:ung)? (?:aufgrund )?der amara\\.org-community',
  'subtítulos (?:realizados |creados |hechos )?por la comunidad de amara\\.org',
  'legendas pela comunidade (?:da |de )?amara\\.org',
  'sottotitoli creati dalla comunità amara\\.org',
  '(?:字幕)?由 ?amara\\.org ?社[区區群]提供(?:的字幕)?',
]

const BROADCASTER_CREDITS = [
  "sous-titrage (?:st['’]? ?\\d|société radio-canada|mfp|fr\\b)",
  'untertitel(?:ung)? (?:im auftrag )?(?:des|der|von) (?:zdf|ard|wdr|swr|ndr|br|funk)\\b',
  '(?:copyright |© ?)(?:wdr|swr|ndr|zdf) \\d',
  'субтитры (?:сделал|создавал|подготовил)',
  'редактор субтитров',
]

/** A credit only when nothing but a name follows: "Subtitles by Friday would help" is speech. */
const CREDIT_PREFIXES = [
  '(?:Subtitles|Subtitled|Subs|Captions|Captioned|(?:Closed [Cc]|C)aptioning|Transcribed|Transcription)(?: provided| made| created)? by',
  'Sous-titr(?:es|age)(?: réalisés?)? par',
  'Untertitel(?:ung)?(?: von| durch|:)',
  'Subt(?:ítulos|itulado)(?: realizados)? por',
]
const WEEKDAY = '(?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day'
const CREDITED_NAME = String.raw`(?:,? (?!${WEEKDAY})(?:[A-ZÀ-Þ\d]|[a-z:/]+\.(?=\w))(?:[^\s.,!?]|\.(?=\w))*){1,5}`

/** Removed only as the whole last sentence: "Thanks for watching the kids" is speech. */
const VIDEO_CLOSINGS = [
  '(?:thanks|thank you)(?: (?:so|very) much| all)? for watching(?: (?:this|my) video)?(?:,? (?:and )?see you next time)?',
  "(?:please |don['’]t forget to )(?:like,? (?:comment,? |share,? )?and )?subscribe(?: to (?:my|our|the) channel)?",
  'like and subscribe|subscribe to (?:my|our) channel',
  "(?:i['’]ll )?see you in the next video",
  "merci d['’]avoir regardé(?: cette vidéo| la vidéo)?",
  "abonnez-vous(?: à (?:ma|la) chaîne)?|n['’]oubliez pas de vous abonner",
  "(?:vielen dank|danke) für(?:['’]?s| das) zu(?:schauen|sehen)",
  '¡?(?:muchas )?gracias por ver(?: (?:el|este) v[ií]deo)?',
  '¡?suscríbete(?: al canal| a mi canal)?',
  'obrigad[oa] por assistir|grazie per la visione',
  'спасибо за просмотр|продолжение следует',
  'ご視聴ありがとうございました|[谢感]谢观看|[謝感]謝觀看|시청해 ?주셔서 감사합니다',
]

const COMMUNITY_CREDIT = new RegExp(
  ` ?(?:${COMMUNITY_CREDITS.join('|')})[.!。]?`,
  'gi'
)
const BROADCASTER_CREDIT = new RegExp(
  `${SENTENCE_START}(?:${BROADCASTER_CREDITS.join('|')})${SENTENCE_REST}[.!]? ?`,
  'gi'
)
const NAMED_CREDIT = new RegExp(
  `${SENTENCE_START}(?:${CREDIT_PREFIXES.join('|')})${CREDITED_NAME}[.!]?$`
)
const VIDEO_CLOSING = new RegExp(
  `${SENTENCE_START}(?:(?:${VIDEO_CLOSINGS.join('|')})[ .,!。！]*(?:and (?=.))?){1,4}$`,
  'i'
)

export function removeHallucinatedEndings(text: string): string {
  return text
    .replace(COMMUNITY_CREDIT, '')
    .replace(BROADCASTER_CREDIT, '$1')
    .replace(NAMED_CREDIT, '$1')
    .replace(VIDEO_CLOSING, '$1')
}
