import { describe, expect, it } from 'vitest'
import { createTestPredictor } from '../../../test/createTestPredictor'

function revertInNewField(predictor, allowsLearning = true) {
  predictor.startField({ allowsLearning })
  predictor.recordWord({
    textBefore: 'I saw ',
    word: 'the',
    source: 'corrected',
  })
  predictor.recordRevertedCorrection('teh')
}

describe('words', () => {
  it('completes a word that was typed three times', () => {
    const { recordText, predictLastWord } = createTestPredictor()

    recordText('Ask Zorvath', 3)

    expect(predictLastWord('Call Zor').candidates[0]).toBe('Zorvath')
  })

  it('corrects a typo to a learned word', () => {
    const { recordText, predictLastWord } = createTestPredictor()

    recordText('Ask Zorvath', 3)

    expect(predictLastWord('Call zorvsth').correction).toBe('Zorvath')
  })

  it('learns an unknown word that is picked as typed', () => {
    const { predictor } = createTestPredictor()

    predictor.recordWord({
      textBefore: 'Ask ',
      word: 'Zorvath',
      source: 'picked',
    })

    expect(predictor.isLearnedWord('Zorvath')).toBe(true)
  })

  it('stores no text of a word that is not learned yet', () => {
    const { predictor, recordText } = createTestPredictor()

    recordText('Ask zorvath today', 2)

    expect(predictor.takeLearnedWordsSnapshot()).not.toContain('zorvath')
  })

  it('does not learn the capital of a sentence start', () => {
    const { recordText, predictLastWord } = createTestPredictor()

    recordText('Zorvath', 3)

    expect(predictLastWord('A zorv').candidates[0]).toBe('zorvath')
  })

  it.each(['hunter2', 'kel@exmpl.org', 'shithead', 'z'.repeat(33)])(
    'does not learn %s',
    (word) => {
      const { predictor, recordText } = createTestPredictor()

      recordText(`Use ${word}`, 3)

      expect(predictor.isLearnedWord(word)).toBe(false)
    }
  )

  it('no longer suggests a removed word', () => {
    const { predictor, recordText, predictLastWord } = createTestPredictor()
    recordText('Ask Zorvath', 4)
    predictLastWord('Ask Zor')

    predictor.removeLearnedWord('Zorvath')

    expect(predictLastWord('Ask Zor').candidates).not.toContain('Zorvath')
  })

  it('keeps no pair of a removed word', () => {
    const { predictor, recordText } = createTestPredictor()
    recordText('Ask zorvath today', 4)

    predictor.removeLearnedWord('zorvath')

    expect(predictor.takeLearnedWordsSnapshot()).not.toContain('zorvath')
  })
})

describe('pairs', () => {
  it('predicts a learned pair in a language without n-grams', () => {
    const { recordText, predictLastWord } = createTestPredictor({
      languages: ['fr'],
    })

    recordText('Bonne soirée', 2)

    expect(predictLastWord('Bonne ').candidates[0]).toBe('soirée')
  })

  it('does not learn the pair of a reverted correction', () => {
    const { predictor, recordText } = createTestPredictor()

    revertInNewField(predictor)
    recordText('Next')

    expect(predictor.takeLearnedWordsSnapshot()).not.toContain('saw')
  })
})

describe('reverted corrections', () => {
  it('does not count two reverts in one field as two fields', () => {
    const { predictor } = createTestPredictor()
    revertInNewField(predictor)

    predictor.recordWord({
      textBefore: 'And ',
      word: 'the',
      source: 'corrected',
    })
    predictor.recordRevertedCorrection('teh')

    expect(predictor.isLearnedWord('teh')).toBe(false)
  })

  it('holds a revert in a private field', () => {
    const { predictor, predictLastWord } = createTestPredictor()

    revertInNewField(predictor, false)

    expect(predictLastWord('I saw teh').correction).toBeNull()
  })

  it('stores nothing from a private field', () => {
    const { predictor, recordText } = createTestPredictor()

    revertInNewField(predictor, false)
    recordText('Ask Zorvath today', 3)

    expect(predictor.takeLearnedWordsSnapshot()).toBeNull()
  })
})

describe('vocabulary', () => {
  function predictWithVocabulary(phrases, text) {
    const { predictor, predictLastWord } = createTestPredictor()
    predictor.setVocabulary(phrases)
    return predictLastWord(text)
  }

  it('never corrects a word of a phrase', () => {
    expect(
      predictWithVocabulary(['teh tarik'], 'I want teh').correction
    ).toBeNull()
  })

  it('completes a whole phrase', () => {
    expect(
      predictWithVocabulary(['Zorvath Labs'], 'Call Zorv').candidates
    ).toContain('Zorvath Labs')
  })

  it("applies the phrase's capitals", () => {
    expect(
      predictWithVocabulary(['ZorvathDB'], 'Use zorvathdb').correction
    ).toBe('ZorvathDB')
  })

  it('does not capitalize a common word that is also a name in it', () => {
    expect(
      predictWithVocabulary(['Will Zorvath'], 'I will').correction
    ).toBeNull()
  })

  it('finds a name whose letters the keyboard lacks', () => {
    expect(
      predictWithVocabulary(['Łukaszewicz'], 'Call Lukasze').candidates
    ).toContain('Łukaszewicz')
  })

  it('finds one name among thousands at once', () => {
    const phrases = [
      'Zorvath',
      ...Array.from({ length: 5000 }, (_, index) => `name${index}`),
    ]

    expect(predictWithVocabulary(phrases, 'Call Zorv').candidates).toContain(
      'Zorvath'
    )
  })
})
