import { readFileSync } from 'node:fs'
import { relative } from 'node:path'

const sourceMapPath = process.argv[2]
const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
  sources: string[]
}

const projectPaths = sources
  .map((source) => relative('.', source))
  .filter((path) => !path.includes('node_modules/'))
if (!projectPaths.includes('src/mobile/App.tsx')) {
  throw new Error(`${sourceMapPath} does not list src/mobile/App.tsx`)
}

const developmentPaths = projectPaths.filter((path) =>
  /(^|\/)(dev|test|e2e)\/|\.test\./.test(path)
)
if (developmentPaths.length > 0) {
  throw new Error(`the release bundle contains ${developmentPaths.join(', ')}`)
}
