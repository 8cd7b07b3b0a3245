import { entitlementSchema } from '@orbquill/contracts/entitlement'
import type { Entitlement, Receipt } from '@orbquill/contracts/entitlement'
import type { AxiosInstance } from 'axios'

async function verifyReceipt(
  httpClient: AxiosInstance,
  receipt: Receipt
): Promise<Entitlement> {
  const response = await httpClient.post<unknown>('/entitlement', receipt)
  return entitlementSchema.parse(response.data)
}

function getExpiryTime({ expiresAt }: Entitlement): number {
  return expiresAt === null ? 0 : Date.parse(expiresAt)
}

/**
 * Resolves with an active verdict if any receipt has one, otherwise with the one that
 * expired last, or null without receipts. Rejects when an unverified receipt could be active.
 */
export async function fetchEntitlement(
  httpClient: AxiosInstance,
  receipts: Receipt[]
): Promise<Entitlement | null> {
  const results = await Promise.allSettled(
    receipts.map((receipt) => verifyReceipt(httpClient, receipt))
  )
  const verdicts = results
    .flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []))
    .sort((first, second) => getExpiryTime(second) - getExpiryTime(first))
  const activeVerdict = verdicts.find((verdict) => verdict.active)
  if (activeVerdict) return activeVerdict
  const failure = results.find((result) => result.status === 'rejected')
  if (failure) throw failure.reason
  return verdicts[0] ?? null
}
