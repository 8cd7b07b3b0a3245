/** Where the phones' language subtags differ from the codes of the speech catalog. */
const LANGUAGE_ALIASES: Partial<Record<string, string>> = {
  fil: 'tl',
  in: 'id',
  iw: 'he',
  jv: 'jw',
  nb: 'no',
}

/** Converts a BCP 47 tag to the app's language code: `fr-CA` to `fr`, `nb-NO` to `no`. */
export function getLanguageCode(languageTag: string): string {
  const [subtag] = languageTag.split('-')
  return LANGUAGE_ALIASES[subtag] ?? subtag
}
