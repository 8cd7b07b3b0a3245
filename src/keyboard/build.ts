import { fileURLToPath } from 'node:url'
import { build } from 'esbuild'

await build({
  absWorkingDir: fileURLToPath(new URL('.', import.meta.url)),
  entryPoints: ['src/script.ts'],
  outfile: 'dist/keyboard.js',
  bundle: true,
  format: 'iife',
  target: 'es2022',
  // Both hosts parse the script at every start.
  minify: true,
  logLevel: 'warning',
})
