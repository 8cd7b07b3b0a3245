import { widgetDocumentSchema } from '@orbquill/contracts/widget'
import { afterEach, beforeEach, expect, it, vi } from 'vitest'
import { createEmitter } from '@/utils/createEmitter'
import { createFakeAccessStore } from '../../../test/createFakeAccessStore'
import { createFakeDevice } from '../../../test/createFakeDevice'
import { createContainerServices } from '../../../test/handoff/containerServices'
import { createWidgetPublisher } from './createWidgetPublisher'

beforeEach(() => void vi.useFakeTimers({ now: new Date(2027, 0, 3, 12) }))
afterEach(() => void vi.useRealTimers())

async function createFixture() {
  const verdicts = createEmitter()
  const dependencies = {
    ...createContainerServices(),
    device: createFakeDevice(),
    dictationRepository: {
      getWordCount: vi.fn(async (date: Date) => date.getDate()),
    },
    accessStore: createFakeAccessStore({ isEntitled: true }),
    recordChanges: createEmitter(),
    subscribeToVerdicts: verdicts.subscribe,
    getUnlockedUntil: vi.fn((): number | null => Date.UTC(2027, 1, 1)),
  }
  const publisher = createWidgetPublisher(dependencies)
  const readWidget = async () =>
    widgetDocumentSchema.parse(await dependencies.readJson('widget'))
  const { linkToken } = await readWidget()
  const reloadWidgets = vi.spyOn(dependencies.sharedContainer, 'reloadWidgets')
  return {
    ...dependencies,
    verdicts,
    publisher,
    readWidget,
    linkToken,
    reloadWidgets,
  }
}

it('publishes the counts of the last seven local days', async () => {
  const { readWidget } = await createFixture()

  expect((await readWidget()).wordCountsByDate).toEqual({
    '2026-12-28': 28,
    '2026-12-29': 29,
    '2026-12-30': 30,
    '2026-12-31': 31,
    '2027-01-01': 1,
    '2027-01-02': 2,
    '2027-01-03': 3,
  })
})

it('reloads the widgets when a count changes', async () => {
  const { dictationRepository, recordChanges, readWidget, reloadWidgets } =
    await createFixture()

  dictationRepository.getWordCount.mockResolvedValue(500)
  recordChanges.emit()
  await readWidget()

  expect(reloadWidgets).toHaveBeenCalledOnce()
})

it('does not reload the widgets for a write that changes no count', async () => {
  const { recordChanges, readWidget, reloadWidgets } = await createFixture()

  recordChanges.emit()
  await readWidget()

  expect(reloadWidgets).not.toHaveBeenCalled()
})

it('locks the widgets and withdraws the counts when the subscription lapses', async () => {
  const { accessStore, getUnlockedUntil, readWidget, linkToken } =
    await createFixture()

  getUnlockedUntil.mockReturnValue(null)
  accessStore.setState({ isEntitled: false })

  expect(await readWidget()).toEqual({
    version: 1,
    unlockedUntil: null,
    wordCountsByDate: {},
    linkToken,
  })
})

it('extends the unlock after a subscription check', async () => {
  const { getUnlockedUntil, verdicts, readWidget } = await createFixture()
  const extendedUntil = Date.UTC(2027, 2, 1)

  getUnlockedUntil.mockReturnValue(extendedUntil)
  verdicts.emit()

  expect((await readWidget()).unlockedUntil).toBe(extendedUntil)
})

it('accepts a token once', async () => {
  const { publisher, linkToken } = await createFixture()

  const results = await Promise.all(
    [linkToken, linkToken].map(publisher.redeemLinkToken)
  )

  expect(results).toEqual([true, false])
})

it('gives the widgets a new token after one is used', async () => {
  const { publisher, linkToken, readWidget } = await createFixture()

  await publisher.redeemLinkToken(linkToken)

  expect(await publisher.redeemLinkToken((await readWidget()).linkToken)).toBe(
    true
  )
})

it('accepts the token of the previous process', async () => {
  const fixture = await createFixture()

  expect(
    await createWidgetPublisher(fixture).redeemLinkToken(fixture.linkToken)
  ).toBe(true)
})

it.each([null, '', 'guess'])('refuses the token %j', async (token) => {
  const { publisher } = await createFixture()

  expect(await publisher.redeemLinkToken(token)).toBe(false)
})
