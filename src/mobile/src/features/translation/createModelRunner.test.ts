import { afterEach, beforeEach, expect, it, vi } from 'vitest'
import { createFakeLifecycle } from '../../../test/createFakeLifecycle'
import { createFakeTranslator } from '../../../test/translation/createFakeTranslator'
import { createLocalModel } from '../../../test/translation/createLanguagePack'
import { createModelRunner, IDLE_TIMEOUT_MS } from './createModelRunner'

function createRunnerFixture() {
  const translator = createFakeTranslator()
  const lifecycle = createFakeLifecycle()
  const errorReporter = { reportError: vi.fn() }
  const runWithModel = createModelRunner({
    translator,
    lifecycle,
    errorReporter,
  })
  const runTask = (language: string, task = async () => {}) =>
    runWithModel(createLocalModel(language), task)
  return { events: translator.events, lifecycle, runTask }
}

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

it('reuses the loaded model for the next task', async () => {
  const { events, runTask } = createRunnerFixture()

  await runTask('fr')
  await runTask('fr')

  expect(events).toEqual(['load en-fr'])
})

it('releases one model before it loads another', async () => {
  const { events, runTask } = createRunnerFixture()

  await Promise.all([runTask('fr'), runTask('de')])

  expect(events).toEqual(['load en-fr', 'release en-fr', 'load en-de'])
})

it('releases an idle model', async () => {
  const { events, runTask } = createRunnerFixture()
  await runTask('fr')

  await vi.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS)

  expect(events).toContain('release en-fr')
})

it('releases the model when the app leaves the foreground', async () => {
  const { events, lifecycle, runTask } = createRunnerFixture()
  await runTask('fr')

  lifecycle.setForeground(false)
  await vi.advanceTimersByTimeAsync(0)

  expect(events).toContain('release en-fr')
})

it('releases the model at once after a task in the background', async () => {
  const { events, lifecycle, runTask } = createRunnerFixture()
  lifecycle.setForeground(false)

  await runTask('fr')

  expect(events).toContain('release en-fr')
})

it('answers a memory warning after the running task', async () => {
  const { events, lifecycle, runTask } = createRunnerFixture()

  await runTask('fr', async () => {
    lifecycle.emitMemoryWarning()
    await vi.advanceTimersByTimeAsync(0)
    events.push('finish task')
  })
  await vi.advanceTimersByTimeAsync(0)

  expect(events).toEqual(['load en-fr', 'finish task', 'release en-fr'])
})
