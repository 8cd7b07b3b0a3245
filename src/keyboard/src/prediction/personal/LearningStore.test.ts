import { expect, it } from 'vitest'
import { LearningStore, REQUIRED_EVIDENCE } from './LearningStore'
import { ENTRY_LIMITS } from './snapshot'

function fillStore(store, firstIndex, count) {
  for (let index = firstIndex; index < firstIndex + count; index++) {
    store.addEvidence(`word${index}`, REQUIRED_EVIDENCE)
    store.addEvidence(`typo${index}`, 1)
    store.addPair(`word${index}`, 'next')
  }
}

it('restores its words from a snapshot', () => {
  const store = new LearningStore(null)
  store.addEvidence('Zorvath', REQUIRED_EVIDENCE)

  expect(new LearningStore(store.takeSnapshot()).getSpelling('zorvath')).toBe(
    'Zorvath'
  )
})

it('restores its pairs from a snapshot', () => {
  const store = new LearningStore(null)
  store.addPair('good', 'night')

  expect(new LearningStore(store.takeSnapshot()).listFollowers('good')).toEqual(
    ['night']
  )
})

it('has no snapshot to persist until something changes again', () => {
  const store = new LearningStore(null)
  store.addPair('good', 'night')
  store.takeSnapshot()

  expect(store.takeSnapshot()).toBeNull()
})

it.each(['words', 'pairs', 'evidence'])(
  'stops growing at the limit for %s',
  (section) => {
    const store = new LearningStore(null)

    fillStore(store, 0, 5000)

    expect(JSON.parse(store.takeSnapshot())[section]).toHaveLength(
      ENTRY_LIMITS[section]
    )
  }
)

it('evicts the least recently used word', () => {
  const store = new LearningStore(null)
  fillStore(store, 0, ENTRY_LIMITS.words)
  store.addEvidence('word0', 1)

  fillStore(store, ENTRY_LIMITS.words, 1)

  expect(['word0', 'word1'].filter((word) => store.getSpelling(word))).toEqual([
    'word0',
  ])
})

it.each([
  '',
  'null',
  '[]',
  '{"version":1,"words":[["a"',
  '{"version":1,"words":7}',
  '{"version":2,"words":[["a","a"]]}',
])('starts empty from the snapshot %j', (snapshot) => {
  expect(new LearningStore(snapshot).getWords().size).toBe(0)
})

it('keeps the well-formed entries of a damaged snapshot', () => {
  const snapshot = JSON.stringify({
    version: 1,
    words: [null, ['a', 7], ['zorvath', 'Zorvath']],
  })

  expect([...new LearningStore(snapshot).getWords().values()]).toEqual([
    'Zorvath',
  ])
})
