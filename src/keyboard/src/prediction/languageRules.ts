import type { KeyboardLanguage } from '@orbquill/contracts/keyboardSettings'
import { EDIT_COSTS } from './tap/parameters'
import type { Respelling } from './wordSource'

export interface LanguageRules {
  /** Spellings by sound that single-letter edits make too costly. */
  respellings: readonly Respelling[]
  /** A prefix or suffix that attaches to more words than a lexicon can list. */
  affix: RegExp
  /** Chat spellings, which are typed on purpose in any context, however rare they are in text. */
  shorthand: readonly string[]
  hasCompoundNouns: boolean
  capitalizesNouns: boolean
}

/** Shorter parts of a compound match by chance. */
export const MINIMUM_COMPOUND_PART_LENGTH = 4

export const LANGUAGE_RULES: Record<KeyboardLanguage, LanguageRules> = {
  en: {
    respellings: parseRespellings(
      'f>ph ph>f f>gh ff>gh k>ch k>que kw>qu sh>ti sh>ci sh>ssi sh>si ch>t x>cc x>ct x>cs ks>x cs>x gs>x u>oo oo>u ite>ight ys>ies'
    ),
    shorthand: [
      'u ur r k ya yo nah bae soo noo yess',
      'bc ty np rn fr abt sry srsly rly tmr tmrw appt wks wknd msg txt',
    ].flatMap((line) => line.split(' ')),
    affix: /'(?:s|ll|d)$/,
    hasCompoundNouns: false,
    capitalizesNouns: false,
  },
  fr: {
    respellings: parseRespellings(
      'oe=œ ae=æ o>au o>eau f>ph k>qu ss>ç é>ai è>ai'
    ),
    shorthand: 'c g t pk pr ds tt'.split(' '),
    affix: /^(?:[cdjlmnst]|\w*qu)'/,
    hasCompoundNouns: false,
    capitalizesNouns: false,
  },
  de: {
    respellings: parseRespellings('ae=ä oe=ö ue=ü ss=ß ß=ss f>ph kw>qu x>chs'),
    shorthand: 'n ne nen nich is'.split(' '),
    affix: /'s$|in(?:nen)?$|chen$/,
    hasCompoundNouns: true,
    capitalizesNouns: true,
  },
  es: {
    respellings: parseRespellings(
      'y>ll ll>y k>qu x>cc ni>ñ ny>ñ b>v v>b j>g g>j'
    ),
    shorthand: 'q k x d xq pq tb pa'.split(' '),
    affix: /(?:me|te|se|nos|l[aeo]s?|mente)$/,
    hasCompoundNouns: false,
    capitalizesNouns: false,
  },
}

/** "f>ph" is an error. "oe=ö" is the usual way to write a letter without its key. */
function parseRespellings(rules: string): Respelling[] {
  return rules.split(' ').map((rule) => {
    const [typed, intended] = rule.split(/[>=]/)
    return {
      typed,
      intended,
      cost: rule.includes('=')
        ? EDIT_COSTS.omittedAccent
        : EDIT_COSTS.respelling,
    }
  })
}
