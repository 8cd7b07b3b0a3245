import { createSourceReader } from './createSourceReader'

/** The field names and string literals of the messages between the keyboard engine and its hosts. */
export function listProtocolNames(): string[] {
  const { listPaths, searchFiles } = createSourceReader('src')
  const paths = [
    ...listPaths('keyboard/src/protocol', /\.ts$/),
    'orb/src/shapes.ts',
  ]
  return [
    ...searchFiles(paths, /(?:^ +|[{;] )(\w+)\??: /gm),
    ...searchFiles(paths, /'(\w+)'/g),
  ]
}
