import { describe, expect, it, vi } from 'vitest'
import { createTerm } from '../../../test/vocabulary/createTerm'
import { createVocabularyFixture } from '../../../test/vocabulary/createVocabularyFixture'

const terms = [createTerm({ phrase: 'kwan', replacement: 'Quan' })]

describe('getTerms', () => {
  it('returns each phrase with its replacement', async () => {
    const { getTerms } = await createVocabularyFixture({ terms })

    expect(await getTerms()).toEqual([{ phrase: 'kwan', replacement: 'Quan' }])
  })

  it('is empty once the subscription ends', async () => {
    const { getTerms, accessStore } = await createVocabularyFixture({ terms })
    await getTerms()

    accessStore.setState({ isEntitled: false })

    expect(await getTerms()).toEqual([])
  })

  it('reads the database once between changes', async () => {
    const { getTerms, database } = await createVocabularyFixture({ terms })
    const execute = vi.spyOn(database, 'execute')

    await getTerms()
    await getTerms()

    expect(execute).toHaveBeenCalledOnce()
  })

  it('reflects a write from outside the repository', async () => {
    const { getTerms, database, recordChanges } = await createVocabularyFixture(
      { terms }
    )
    await getTerms()

    await database.execute('DELETE FROM terms')
    recordChanges.emit()

    expect(await getTerms()).toEqual([])
  })

  it('does not cache a failed read', async () => {
    const { getTerms, database } = await createVocabularyFixture({ terms })
    vi.spyOn(database, 'execute').mockRejectedValueOnce(
      new Error('disk I/O error')
    )
    await expect(getTerms()).rejects.toThrow('disk I/O error')

    expect(await getTerms()).toHaveLength(1)
  })
})

describe('importContacts', () => {
  it.each([
    ['Will Rose', 'Will Rose'],
    ['Jean-Luc O’Brien', 'Jean-Luc O’Brien'],
    ['\u202AZoë (work) ❤️', 'Zoë'],
    ['山田 太郎', '山田 太郎'],
  ])('stores %j as %j', async (name, phrase) => {
    const { importContacts, repository } = await createVocabularyFixture({
      contactNames: [name],
    })

    await importContacts()

    expect(await repository.listTerms()).toMatchObject([
      { phrase, replacement: null, source: 'contact' },
    ])
  })

  it('counts neither repeated names nor names without a word', async () => {
    const { importContacts } = await createVocabularyFixture({
      contactNames: ['Zoë', 'ZOË', '❤️'],
    })

    expect(await importContacts()).toEqual({ pickedCount: 3, addedCount: 1 })
  })

  it('leaves an existing term unchanged', async () => {
    const { importContacts, repository } = await createVocabularyFixture({
      terms,
      contactNames: ['Kwan'],
    })

    await importContacts()

    expect(await repository.listTerms()).toEqual(terms)
  })
})
