import { expect, it, vi } from 'vitest'
import { createContainerServices } from '../../../test/handoff/containerServices'
import { createDocumentPublisher } from './documents'

function createFixture() {
  const services = createContainerServices()
  return {
    ...services,
    writeDocument: vi.spyOn(services.sharedContainer, 'writeDocument'),
    publishCount: createDocumentPublisher<number>(services, 'count'),
  }
}

it('does not rewrite what an earlier process wrote', async () => {
  const { sharedContainer, publishCount, writeDocument } = createFixture()
  sharedContainer.documents.set('count', '1')

  await publishCount(1)

  expect(writeDocument).not.toHaveBeenCalled()
})

it('writes only the newest of several waiting documents', async () => {
  const { publishCount, writeDocument } = createFixture()

  await Promise.all([publishCount(1), publishCount(2), publishCount(3)])

  expect(writeDocument.mock.calls).toEqual([['count', '3']])
})

it('writes the same document again after a failure', async () => {
  const { publishCount, writeDocument } = createFixture()
  writeDocument.mockRejectedValueOnce(new Error('disk full'))

  expect([await publishCount(1), await publishCount(1)]).toEqual([false, true])
})

it('reports consecutive failures once', async () => {
  const { publishCount, writeDocument, errorReporter } = createFixture()
  writeDocument.mockRejectedValue(new Error('disk full'))

  await publishCount(1)
  await publishCount(2)

  expect(errorReporter.reportError).toHaveBeenCalledOnce()
})
