import * as x509 from '@peculiar/x509'
import { SignJWT } from 'jose'

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' }

// The marker extensions that Apple's verifier requires.
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1'
const LEAF_OID = '1.2.840.113635.100.6.11.1'
const ASN1_NULL = new Uint8Array([5, 0])

interface Authority {
  certificate: x509.X509Certificate
  keys: CryptoKeyPair
}

async function createAuthority(
  name: string,
  extensions: x509.Extension[],
  issuer?: Authority
): Promise<Authority> {
  const keys = await crypto.subtle.generateKey(ALGORITHM, true, [
    'sign',
    'verify',
  ])
  const certificate = await x509.X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    signingAlgorithm: ALGORITHM,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    extensions,
  })
  return { certificate, keys }
}

/** A root, an intermediate and a leaf with the structure of the App Store's chain. */
export async function createCertificateChain(rootName = 'Test Root') {
  const caExtension = new x509.BasicConstraintsExtension(true)
  const root = await createAuthority(rootName, [caExtension])
  const intermediate = await createAuthority(
    'Test Intermediate',
    [caExtension, new x509.Extension(INTERMEDIATE_OID, false, ASN1_NULL)],
    root
  )
  const leaf = await createAuthority(
    'Test Leaf',
    [new x509.Extension(LEAF_OID, false, ASN1_NULL)],
    intermediate
  )
  const x5c = [leaf, intermediate, root].map(({ certificate }) =>
    certificate.toString('base64')
  )

  return {
    rootCertificate: Buffer.from(root.certificate.rawData),
    signPayload: (payload: Record<string, unknown>) =>
      new SignJWT(payload)
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.keys.privateKey),
  }
}
