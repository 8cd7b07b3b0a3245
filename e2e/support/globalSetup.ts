import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import type { TestProject } from 'vitest/node'
import { startPreview } from '../../dev/preview/startPreview'
import { prepareInstallations } from './installations'

export default async function setUp(project: TestProject) {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'orbquill-e2e-'))
  const preview = await startPreview({
    port: 0,
    outputDirectory,
    isBundled: true,
  })
  project.provide('previewUrl', preview.url)
  project.provide('backendUrl', preview.backendUrl)
  project.provide('outputDirectory', outputDirectory)
  project.provide(
    'installations',
    await prepareInstallations(preview.backendUrl)
  )
  return async () => {
    await preview.close()
    await rm(outputDirectory, { recursive: true })
  }
}
