import { describe, expect, it } from 'vitest'
import { createTerm } from '../../../../test/vocabulary/createTerm'
import { createVocabularyFixture } from '../../../../test/vocabulary/createVocabularyFixture'
import type { Term } from '../termSchema'

const storedTerm = createTerm({ phrase: 'kwan', replacement: 'Quan' })

async function createRepository(...terms: Term[]) {
  return (await createVocabularyFixture({ terms })).repository
}

describe('addTerms', () => {
  it('puts the new term first', async () => {
    const repository = await createRepository(storedTerm)

    await repository.addTerms([{ phrase: 'Zoë', replacement: null }], 'manual')

    expect(await repository.listTerms()).toMatchObject([
      { phrase: 'Zoë' },
      storedTerm,
    ])
  })

  it.each([
    ['élodie', 'ÉLODIE'],
    ["o'brien", 'O’Brien'],
    ['jean luc', 'Jean-Luc'],
  ])('merges %j into %j', async (storedPhrase, phrase) => {
    const repository = await createRepository(
      createTerm({ phrase: storedPhrase })
    )

    await repository.addTerms([{ phrase, replacement: 'New' }], 'manual')

    expect(await repository.listTerms()).toMatchObject([
      { phrase, replacement: 'New' },
    ])
  })

  it('keeps the replacement of a duplicate when the draft has none', async () => {
    const repository = await createRepository(storedTerm)

    await repository.addTerms([{ phrase: 'Kwan', replacement: null }], 'manual')

    expect(await repository.listTerms()).toMatchObject([
      { replacement: 'Quan' },
    ])
  })

  it('keeps phrases apart that differ in accents', async () => {
    const repository = await createRepository(createTerm({ phrase: 'cote' }))

    await repository.addTerms([{ phrase: 'côté', replacement: null }], 'manual')

    expect(await repository.listTerms()).toHaveLength(2)
  })
})

describe('updateTerm', () => {
  it('can remove the replacement', async () => {
    const repository = await createRepository(storedTerm)

    await repository.updateTerm(storedTerm, {
      phrase: 'kwan',
      replacement: null,
    })

    expect(await repository.listTerms()).toMatchObject([
      { id: storedTerm.id, replacement: null },
    ])
  })

  it('merges with the term that has the new phrase', async () => {
    const editedTerm = createTerm({ phrase: 'kwon' })
    const repository = await createRepository(storedTerm, editedTerm)

    await repository.updateTerm(editedTerm, {
      phrase: 'kwan',
      replacement: 'Quân',
    })

    expect(await repository.listTerms()).toMatchObject([
      { id: editedTerm.id, replacement: 'Quân' },
    ])
  })
})

describe('restoreTerm', () => {
  it('undoes a deletion', async () => {
    const repository = await createRepository(storedTerm)
    await repository.deleteTerm(storedTerm.id)
    expect(await repository.listTerms()).toEqual([])

    await repository.restoreTerm(storedTerm)

    expect(await repository.listTerms()).toEqual([storedTerm])
  })

  it('keeps a newer term with the same phrase', async () => {
    const newerTerm = createTerm({
      phrase: 'KWAN',
      updatedAt: '2026-02-01T00:00:00.000Z',
    })
    const repository = await createRepository(newerTerm)

    await repository.restoreTerm(storedTerm)

    expect(await repository.listTerms()).toEqual([newerTerm])
  })

  it('replaces an older term with the same phrase', async () => {
    const olderTerm = createTerm({
      phrase: 'KWAN',
      updatedAt: '2025-02-01T00:00:00.000Z',
    })
    const repository = await createRepository(olderTerm)

    await repository.restoreTerm(storedTerm)

    expect(await repository.listTerms()).toEqual([storedTerm])
  })
})
