// The preview imports this file, so it must not depend on Node.
import type { Plan } from '@orbquill/contracts/entitlement'

export const CANNED_STATUSES = [
  'active',
  'trial',
  'expired',
  'refunded',
] as const
export type CannedStatus = (typeof CANNED_STATUSES)[number]

/** A token that only the development backend accepts. */
export function getCannedToken(status: CannedStatus, plan: Plan): string {
  return `canned-${status}-${plan}`
}
