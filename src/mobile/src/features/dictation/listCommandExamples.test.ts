import { expect, it } from 'vitest'
import { listCommandExamples } from './listCommandExamples'

it.each(['en', 'fr', 'de', 'es'])(
  'lists the six common commands in %s',
  (language) => {
    const symbols = listCommandExamples(language).map(({ symbol }) => symbol)

    expect(symbols).toEqual(['.', ',', '?', '!', '↵', '↵↵'])
  }
)

it('lists none for a language without commands', () => {
  expect(listCommandExamples('ja')).toEqual([])
})
