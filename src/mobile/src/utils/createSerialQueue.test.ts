import { setTimeout } from 'node:timers/promises'
import { expect, it } from 'vitest'
import { createSerialQueue } from './createSerialQueue'

it('starts a task after the previous one has finished', async () => {
  const enqueue = createSerialQueue()
  const finishedTasks: string[] = []

  void enqueue(async () => finishedTasks.push(await setTimeout(1, 'first')))
  await enqueue(async () => finishedTasks.push('second'))

  expect(finishedTasks).toEqual(['first', 'second'])
})

it('runs the next task after a rejection', async () => {
  const enqueue = createSerialQueue()

  const [, nextResult] = await Promise.allSettled([
    enqueue(() => Promise.reject(new Error('failed'))),
    enqueue(async () => 'done'),
  ])

  expect(nextResult).toEqual({ status: 'fulfilled', value: 'done' })
})
