interface NumberNames {
  /** From 0 upward. A slash separates the spellings of one number. */
  units: string
  /** From 20 upward. */
  tens: string
  hundred: string
  thousand: string
  /** Rewrites compounds as the separate names above, in descending order. */
  splitCompounds(text: string): string
}

const NUMBER_NAMES = new Map<string, NumberNames>([
  [
    'en',
    {
      units: `zero/oh one two three four five six seven eight nine ten eleven twelve
      thirteen fourteen fifteen sixteen seventeen eighteen nineteen`,
      tens: 'twenty thirty forty fifty sixty seventy eighty ninety',
      hundred: 'hundred',
      thousand: 'thousand',
      splitCompounds: (text) => text.replace(/(hundred|thousand),? and/g, '$1'),
    },
  ],
  [
    'fr',
    {
      units: `zéro un/une deux trois quatre cinq six sept huit neuf dix onze douze
      treize quatorze quinze seize dixsept dixhuit dixneuf`,
      tens: 'vingt trente quarante cinquante soixante septante huitante nonante',
      hundred: 'cent/cents',
      thousand: 'mille',
      splitCompounds: (text) =>
        text
          .replace(/quatre vingts?/g, 'huitante')
          .replace(/dix (sept|huit|neuf)\b/g, 'dix$1')
          .replace(/ et /g, ' '),
    },
  ],
  [
    'de',
    {
      units: `null eins/ein zwei/zwo drei vier fünf sechs sieben acht neun zehn elf zwölf
      dreizehn vierzehn fünfzehn sechzehn siebzehn achtzehn neunzehn`,
      tens: 'zwanzig dreißig vierzig fünfzig sechzig siebzig achtzig neunzig',
      hundred: 'hundert',
      thousand: 'tausend',
      splitCompounds: (text) =>
        text
          .replace(/(hundert|tausend)(und)?/g, ' $1 ')
          .replace(/([a-zü]{3,6})und([a-zßü]+ig)/g, '$2 $1'),
    },
  ],
  [
    'es',
    {
      units: `cero uno/una/un/ún dos/dós tres/trés cuatro cinco seis/séis siete/sete ocho nueve/nove
      diez once doce trece catorce quince dieciséis diecisiete dieciocho diecinueve`,
      tens: 'veinte treinta cuarenta cincuenta sesenta setenta ochenta noventa',
      hundred: 'cien/ciento',
      thousand: 'mil',
      splitCompounds: (text) =>
        text
          .replace(/veinti/g, 'veinte ')
          .replace(/quinient[oa]s/g, 'cinco cien')
          .replace(/cient[oa]s/g, ' cien')
          .replace(/ y /g, ' '),
    },
  ],
])

function getValuesByName({
  units,
  tens,
  hundred,
  thousand,
}: NumberNames): Map<string, number> {
  const values = new Map<string, number>()
  const addNames = (names: string, value: number): void => {
    for (const name of names.split('/')) values.set(name, value)
  }
  units.split(/\s+/).forEach(addNames)
  tens.split(' ').forEach((names, index) => addNames(names, 20 + index * 10))
  addNames(hundred, 100)
  addNames(thousand, 1000)
  return values
}

/** Null when `value` starts another number, as in "five five" or "nineteen eighty". */
function combineValues(
  total: number,
  value: number,
  language: string
): number | null {
  if (total === 0 || value === 0) return null
  if (value >= 100) {
    const multiplier = total % value
    return total - multiplier + Math.max(multiplier, 1) * value
  }
  const remainder = total % 100
  const isFrenchTwenties =
    language === 'fr' && (remainder === 60 || remainder === 80)
  const followsTens =
    remainder >= 20 &&
    remainder % 10 === 0 &&
    value < (isFrenchTwenties ? 20 : 10)
  return remainder === 0 || followsTens ? total + value : null
}

/** Returns `text` in lower case, with the number words below one million as digits. */
export function replaceNumberWords(text: string, language: string): string {
  const names = NUMBER_NAMES.get(language)
  if (!names) return text.toLowerCase()
  const values = getValuesByName(names)
  const words = names.splitCompounds(
    text.toLowerCase().replace(/-(?=[a-z])/g, ' ')
  )

  const parts: (string | number)[] = []
  for (const part of words.match(/[a-zß-ÿ]+|[^a-zß-ÿ\s]+/g) ?? []) {
    const value = values.get(part)
    const total = parts[parts.length - 1]
    const sum =
      typeof total === 'number' && value !== undefined
        ? combineValues(total, value, language)
        : null
    if (sum === null) parts.push(value ?? part)
    else parts[parts.length - 1] = sum
  }
  return parts.join(' ')
}

/** Writes two or more consecutive number words as digits. A single one may be part of a name: "capital one". */
export function replaceDigitSequences(text: string, language: string): string {
  const names = NUMBER_NAMES.get(language)
  if (!names) return text
  const numberName = `(?:${[...getValuesByName(names).keys()].join('|')})`
  return text.replace(
    new RegExp(`\\b${numberName}(?:[ -]${numberName}\\b)+`, 'g'),
    (words) => replaceNumberWords(words, language)
  )
}
