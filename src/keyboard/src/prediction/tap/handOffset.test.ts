import { expect, it } from 'vitest'
import { createKeyMap } from '../keyMap'
import { getHandOffsetCost } from './handOffset'
import { interpretTap } from './touchModel'

const keyMap = createKeyMap({
  keyCenters: {
    i: { x: 7.5, y: 0.5 },
    o: { x: 8.5, y: 0.5 },
    n: { x: 7, y: 2.5 },
  },
  spaceBar: { left: 2.5, right: 7.5, y: 3.5 },
})

const createTap = (character, x, y) =>
  interpretTap({ character, touch: { x, y, timeMs: 0 } }, [], keyMap)

it.each([
  [0.4, 'in', 'on'],
  [-0.4, 'on', 'in'],
])(
  'with an offset of %d on the other key, prefers "%s" to "%s"',
  (offset, expected, other) => {
    const taps = [createTap('o', 8, 0.5), createTap('n', 7 + offset, 2.5)]

    expect(getHandOffsetCost(taps, expected, keyMap)).toBeLessThan(
      getHandOffsetCost(taps, other, keyMap)
    )
  }
)

it('takes no offset from a key that is out of reach', () => {
  expect(getHandOffsetCost([createTap('n', 7, 2.5)], 'o', keyMap)).toBeCloseTo(
    0
  )
})
