import { parsePhrases } from './parsePhrases'
import { tokenizeSimpleWords } from './tokens'

const MAX_TAG_WORD_COUNT = 6

/** Special tokens, speaker change marks, and lyrics between music notes. */
const ENGINE_MARKUP =
  /<\|[^|]{0,40}\|>|<\/?(?:unk|blank|i)>|>>+|[♪♫][^♪♫.]{0,200}[♪♫]|[♪♫♬♩]|🎵|🎶/g

/** The end of a segment can cut off the closing bracket. "[sic]" and "items[0]" are speech. */
const SQUARE_BRACKET_TAG =
  /\[(?!sic\]|\d+\]|\w\])[^[\]]{0,80}\]|\[[A-Za-z_ ]{0,20}$|【[^【】]{0,20}】/g

const PARENTHETICAL =
  /\([^()]{1,80}\)|（[^（）]{1,40}）|\*{1,2}[^*]{1,60}\*{1,2}/g

/** Stands for a removed tag until the punctuation around it is repaired. */
const TAG_MARKER = '\uFFFC'
/** A run of markers. Captures the mark and the space before it, then those after it. */
const MARKED_TAGS = /([.,!?;:]?)( ?)\uFFFC(?:[ .,]*\uFFFC)*([.,!?;:]*)( ?)/g

const SOUND_WORDS = parsePhrases(
  `music, applause, applauding, laughter, laugh, laughs, laughing, chuckles, chuckling,
  giggles, giggling, cough, coughs, coughing, sigh, sighs, sighing, sneeze, sneezes,
  sneezing, sniffs, sniffles, sniffing, gasps, groans, grunts, grunting, yawns, throat,
  breathing, breathes, inhales, exhales, silence, pause, noise, noises, static, inaudible,
  unintelligible, indistinct, mumbles, mumbling, crosstalk, chatter, chattering, cheering,
  cheers, clapping, claps, beep, beeps, beeping, buzzing, buzzer, clicking, clicks, typing,
  ringing, rings, chimes, dings, barking, barks, meows, chirping, blowing, howling, rustling,
  thunder, footsteps, knocking, slams, creaks, humming, whistling, whispering, whispers,
  singing, crying, sobbing, screams, screaming, snoring, scoffs, siren, sirens, honking,
  revving, gunshot, blank_audio, foreign language, door opens, door closes, rain falling,
  vibrating, vibrates, rumbling, roaring, splashing, tapping, ticking, thud, engine running,
  buzzes, cries, sobs, whistles, hums, knocks, honks, chirps, meowing, door opening, door closing`,
  `musique, rire, rires, applaudissements, toux, tousse, soupir, soupire, bruit, bruits,
  sonnerie, aboiements, générique, bip`,
  `musik, applaus, beifall, lachen, lacht, gelächter, husten, hustet, seufzt, seufzen,
  räuspern, räuspert, stille, geräusch, geräusche, unverständlich, klingeln, klingelt`,
  `música, risa, risas, ríe, aplausos, tos, tose, suspiro, suspira, silencio, ruido,
  ladridos, ininteligible, timbre`,
  `musica, applausi, risate, risos, muziek, музыка, смех, аплодисменты, 음악, 박수, 웃음,
  笑, 音楽, 音乐, 音樂, 拍手, 掌声`
)

/** Words of a spoken aside, which a caption does not use: "(not the music)". */
const ASIDE_WORDS = parsePhrases(
  `i, you, we, he, she, it, they, my, your, our, me, the, this, that, not, no, with, without,
  or, but, if, for, see, maybe, please, just, only, also, mostly, especially, including,
  except, like, plus, optional`,
  'je, j, tu, vous, nous, mon, ma, le, la, les, pas, avec, sans, ou, voir, surtout, sauf',
  'ich, du, wir, mein, meine, der, die, das, nicht, mit, ohne, oder, siehe, auch, nur',
  'yo, mi, el, los, las, con, sin, o, ver, solo, también'
)

/** Two characters on each side suffice, because runs of spaces are already collapsed. */
function isOutsideSentence(
  text: string,
  startOffset: number,
  endOffset: number
): boolean {
  const textBefore = text.slice(Math.max(0, startOffset - 2), startOffset)
  const textAfter = text.slice(endOffset, endOffset + 2)
  return (
    /(^|[.!?。)*])\s*$/.test(textBefore) && !/^\s?[a-zß-ÿ,]/.test(textAfter)
  )
}

function isSoundTag(
  parenthetical: string,
  offset: number,
  text: string
): boolean {
  const words = tokenizeSimpleWords(parenthetical).slice(0, -1)
  if (words.length > MAX_TAG_WORD_COUNT || /\d/.test(parenthetical))
    return false

  const hasSoundWord = words.some(
    ({ key, separator }, index) =>
      SOUND_WORDS.has(key) ||
      (index > 0 && SOUND_WORDS.has(words[index - 1].key + separator + key))
  )
  const isAside =
    /[.!?]/.test(parenthetical) || words.some(({ key }) => ASIDE_WORDS.has(key))
  return isOutsideSentence(text, offset, offset + parenthetical.length)
    ? hasSoundWord || !isAside
    : hasSoundWord && !isAside
}

/** Keeps one of the marks around a removed tag. A comma before it yields to any mark after it. */
function selectMark(markBefore: string, markAfter: string): string {
  return markBefore === ',' ? markAfter || markBefore : markBefore || markAfter
}

export function removeSoundTags(text: string): string {
  return text
    .replace(PARENTHETICAL, (match, offset: number) =>
      isSoundTag(match, offset, text) ? TAG_MARKER : match
    )
    .replace(SQUARE_BRACKET_TAG, TAG_MARKER)
    .replace(ENGINE_MARKUP, TAG_MARKER)
    .replace(
      MARKED_TAGS,
      (_match, markBefore, spaceBefore, markAfter, spaceAfter) =>
        selectMark(markBefore, markAfter) + (spaceBefore || spaceAfter)
    )
}
