import { readFileSync } from 'node:fs'
import { expect, it } from 'vitest'
import { buildLicenseCatalog, CATALOG_URL } from './buildLicenseCatalog'

const catalog = buildLicenseCatalog()
const packageNames = catalog.entriesByGroup.packages.map(({ name }) => name)

it('matches the committed catalog', () => {
  expect(
    JSON.parse(readFileSync(CATALOG_URL, 'utf8')),
    'run npm run build:licenses'
  ).toEqual(catalog)
})

it('lists direct, transitive and keyboard dependencies', () => {
  expect(packageNames).toEqual(
    expect.arrayContaining(['zustand', '@sentry/core', 'unicode-segmenter'])
  )
})

it.each(['vitest', '@orbquill/keyboard'])('omits %s', (name) => {
  expect(packageNames).not.toContain(name)
})
