import { PLANS } from '@orbquill/contracts/entitlement'
import type { Entitlement, Plan } from '@orbquill/contracts/entitlement'
import { createEntitlement } from '../src/entitlement/verifier'
import { CANNED_STATUSES, getCannedToken } from './cannedReceipts'
import type { CannedStatus } from './cannedReceipts'

const MS_PER_DAY = 86_400_000

function getRemainingDayCount(status: CannedStatus, plan: Plan): number {
  if (status === 'active') return plan === 'yearly' ? 365 : 30
  return status === 'trial' ? 7 : -1
}

export async function verifyCannedToken(token: string): Promise<Entitlement> {
  for (const status of CANNED_STATUSES) {
    const plan = PLANS.find((plan) => getCannedToken(status, plan) === token)
    if (!plan) continue
    return createEntitlement(status, {
      plan,
      expiresAt: Date.now() + getRemainingDayCount(status, plan) * MS_PER_DAY,
      trialUsed: status === 'trial',
    })
  }
  return createEntitlement('invalid')
}
