import { describe, expect, it } from 'vitest'
import { createMeeting } from '../../../test/meetings/createMeeting'
import { createMeetingsFixture } from '../../../test/meetings/createMeetingsFixture'
import { createSectionEditor } from './createSectionEditor'
import { meetingSchema } from './meetingSchema'
import { applyRefinedSummary, undoRefinement } from './refining/summaryEdits'
import { getSectionItems, SECTIONS } from './sections'
import type { Section } from './sections'

async function createFixture(section: Section) {
  const { repository } = await createMeetingsFixture()
  const meeting = createMeeting({
    openQuestions: [{ text: 'Who pays?', startSec: 5 }],
  })
  await repository.insertMeeting(meeting)
  const readMeeting = async () =>
    meetingSchema.parse(await repository.getMeeting(meeting.id))
  return {
    editor: createSectionEditor(repository, meeting.id, section),
    initialItems: getSectionItems(meeting, section),
    readItems: async () => getSectionItems(await readMeeting(), section),
    editNotes: repository.editNotes.bind(null, meeting.id),
  }
}

describe.each(SECTIONS)('editing %s', (section) => {
  it('adds a typed item', async () => {
    const { editor, readItems } = await createFixture(section)

    await editor.insertItem(0, { text: 'Typed.', startSec: null })

    expect((await readItems())[0].text).toBe('Typed.')
  })

  it('replaces an item', async () => {
    const { editor, initialItems, readItems } = await createFixture(section)
    const item = { ...initialItems[0], text: 'Edited.' }

    await editor.replaceItem(0, item)

    expect(await readItems()).toEqual([item, ...initialItems.slice(1)])
  })

  it('removes an item', async () => {
    const { editor, initialItems, readItems } = await createFixture(section)

    await editor.removeItem(0)

    expect(await readItems()).toEqual(initialItems.slice(1))
  })
})

describe('undoing a refinement', () => {
  it('restores the summary', async () => {
    const { editNotes, initialItems, readItems } =
      await createFixture('summary')
    await editNotes(applyRefinedSummary('Refined.'))

    await editNotes(undoRefinement)

    expect(await readItems()).toEqual(initialItems)
  })

  it('keeps an edit that followed the refinement', async () => {
    const { editNotes, editor, readItems } = await createFixture('summary')
    await editNotes(applyRefinedSummary('Refined.'))
    await editor.replaceItem(0, { text: 'Edited.', startSec: null })

    await editNotes(undoRefinement)

    expect(await readItems()).toMatchObject([{ text: 'Edited.' }])
  })
})
