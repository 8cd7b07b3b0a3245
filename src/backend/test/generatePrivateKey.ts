import { generateKeyPairSync } from 'node:crypto'

export function generatePrivateKey() {
  return generateKeyPairSync('ec', { namedCurve: 'P-256' })
    .privateKey.export({ type: 'pkcs8', format: 'pem' })
    .toString()
}
