import { createPrivateKey, X509Certificate } from 'node:crypto'
import { readFileSync } from 'node:fs'
import type { LogLevel } from 'fastify'
import * as z from 'zod'
import type { AppStoreCredentials } from './entitlement/appStoreVerifier'
import type { PlayCredentials } from './entitlement/playVerifier'

const APPLE_ROOT_NAME = 'Apple Root CA - G3'

export interface Config {
  host: string
  port: number
  logLevel: LogLevel
  trustedProxies: string[] | undefined
  storageUrl: string | undefined
  appStore: AppStoreCredentials | undefined
  play: PlayCredentials | undefined
}

type Variables = Record<string, string | undefined>

export class ConfigError extends Error {
  override name = 'ConfigError'
}

/** The cause of a failure is not reported, because a parser's message can quote a key. */
function createFileSchema<Value>(
  description: string,
  parseContent: (content: Buffer) => Value
): z.ZodType<Value, string> {
  return z.string().transform((path, context) => {
    try {
      return parseContent(readFileSync(path))
    } catch {
      context.addIssue(`expected the path of a readable ${description}`)
      return z.NEVER
    }
  })
}

function parsePrivateKey(pem: string | Buffer): string {
  return createPrivateKey(pem)
    .export({ type: 'pkcs8', format: 'pem' })
    .toString()
}

/** Under another of Apple's roots, every subscriber's receipt would look forged. */
function parseRootCertificate(content: Buffer): Buffer {
  const { subject, raw } = new X509Certificate(content)
  if (subject.includes(`CN=${APPLE_ROOT_NAME}`)) return raw
  throw new Error(`unexpected certificate subject ${subject}`)
}

function parseServiceAccount(content: Buffer): PlayCredentials {
  const account = z
    .object({ client_email: z.string(), private_key: z.string() })
    .parse(JSON.parse(new TextDecoder().decode(content)))
  return {
    clientEmail: account.client_email,
    privateKey: parsePrivateKey(account.private_key),
  }
}

const serverSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])))
    .optional(),
  // Both phones refuse cleartext downloads.
  MODEL_STORAGE_URL: z
    .url({ protocol: /^https$/, error: 'expected an https URL' })
    .transform((url) => url.replace(/\/+$/, ''))
    .optional(),
  PLAY_SERVICE_ACCOUNT_FILE: createFileSchema(
    'service account JSON key',
    parseServiceAccount
  ).optional(),
})

const appStoreSchema = z.object({
  APP_STORE_APP_ID: z.coerce.number().int().positive(),
  APP_STORE_ISSUER_ID: z.guid(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_PRIVATE_KEY_FILE: createFileSchema('.p8 key', parsePrivateKey),
  APP_STORE_ROOT_CERTIFICATE_FILE: createFileSchema(
    `${APPLE_ROOT_NAME} certificate`,
    parseRootCertificate
  ),
})

function parseVariables<Value>(
  schema: z.ZodType<Value>,
  variables: Variables
): Value {
  const result = schema.safeParse(variables)
  if (result.success) return result.data
  throw new ConfigError(
    `invalid environment:\n${z.prettifyError(result.error)}`
  )
}

/** Setting any App Store variable makes all of them required. */
function parseAppStoreCredentials(
  variables: Variables
): AppStoreCredentials | undefined {
  if (!Object.keys(appStoreSchema.shape).some((name) => name in variables)) {
    return undefined
  }
  const values = parseVariables(appStoreSchema, variables)
  return {
    appId: values.APP_STORE_APP_ID,
    issuerId: values.APP_STORE_ISSUER_ID,
    keyId: values.APP_STORE_KEY_ID,
    privateKey: values.APP_STORE_PRIVATE_KEY_FILE,
    rootCertificate: values.APP_STORE_ROOT_CERTIFICATE_FILE,
  }
}

/** An empty variable counts as unset. Throws `ConfigError`. */
export function loadConfig(environment: Variables): Config {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value)
  )
  const values = parseVariables(serverSchema, variables)
  return {
    host: values.HOST,
    port: values.PORT,
    logLevel: values.LOG_LEVEL,
    trustedProxies: values.TRUSTED_PROXIES,
    storageUrl: values.MODEL_STORAGE_URL,
    appStore: parseAppStoreCredentials(variables),
    play: values.PLAY_SERVICE_ACCOUNT_FILE,
  }
}
