import { join } from 'node:path'
import { CACHE_DIRECTORY } from '../cacheDirectory'
import { startPreview } from './startPreview'

console.log('Starting the backend and the speech engine…')
const { url } = await startPreview({
  port: Number(process.env.PORT ?? 5180),
  outputDirectory: join(CACHE_DIRECTORY, 'preview'),
  isBundled: false,
})
console.log(`Orbquill preview: ${url}`)
