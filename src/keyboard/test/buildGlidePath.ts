import type { TouchSample } from './createTouchDriver'

const QWERTY_ROWS = [
  { letters: 'qwertyuiop', firstX: 0.5 },
  { letters: 'asdfghjkl', firstX: 1 },
  { letters: 'zxcvbnm', firstX: 2 },
]
const SAMPLES_PER_LETTER = 10
const SAMPLE_INTERVAL_MS = 16

function getKeyCenter(letter: string): [number, number] {
  const rowIndex = QWERTY_ROWS.findIndex(({ letters }) =>
    letters.includes(letter)
  )
  const { letters, firstX } = QWERTY_ROWS[rowIndex]
  return [firstX + letters.indexOf(letter), rowIndex + 0.5]
}

/** Straight lines through the QWERTY key centers of `word`. */
export function buildGlidePath(word: string): TouchSample[] {
  const centers = [...word].map(getKeyCenter)
  return Array.from(
    { length: (word.length - 1) * SAMPLES_PER_LETTER + 1 },
    (_, index) => {
      const progress = index / SAMPLES_PER_LETTER
      const [startX, startY] = centers[Math.floor(progress)]
      const [endX, endY] = centers[Math.ceil(progress)]
      const fraction = progress % 1
      return [
        startX + (endX - startX) * fraction,
        startY + (endY - startY) * fraction,
        index * SAMPLE_INTERVAL_MS,
      ]
    }
  )
}
