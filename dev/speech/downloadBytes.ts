export async function downloadBytes(url: string): Promise<Buffer> {
  console.error(`Downloading ${url}`)
  const response = await fetch(url)
  if (!response.ok) {
    throw new Error(`GET ${url} failed with status ${response.status}`)
  }
  return Buffer.from(await response.arrayBuffer())
}
