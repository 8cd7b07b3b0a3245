/** Ends a command whose arguments are invalid. */
export function exitWithUsage(synopsis: string): never {
  console.error(`usage: ${synopsis}`)
  process.exit(2)
}
