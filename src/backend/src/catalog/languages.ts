function splitCodes(codes: string): string[] {
  return codes.trim().split(/\s+/)
}

/** Whisper spells Javanese `jw`, and has `no` and `tl` for Bokmål and Filipino. */
export const WHISPER_LANGUAGES = splitCodes(`
  af am ar as az ba be bg bn bo br bs ca cs cy da de el en es et eu fa fi fo
  fr gl gu ha haw he hi hr ht hu hy id is it ja jw ka kk km kn ko la lb ln lo
  lt lv mg mi mk ml mn mr ms mt my ne nl nn no oc pa pl ps pt ro ru sa sd si
  sk sl sn so sq sr su sv sw ta te tg th tk tl tr tt uk ur uz vi yi yo zh
`)

/** large-v3 adds Cantonese. */
export const WHISPER_V3_LANGUAGES = [...WHISPER_LANGUAGES, 'yue']

export const PARAKEET_LANGUAGES = splitCodes(`
  bg cs da de el en es et fi fr hr hu it lt lv mt nl pl pt ro ru sk sl sv uk
`)
