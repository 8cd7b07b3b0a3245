import type { Day } from 'date-fns'
import { addDays } from 'date-fns/addDays'
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval'
import { endOfMonth } from 'date-fns/endOfMonth'
import { startOfMonth } from 'date-fns/startOfMonth'

const DAYS_PER_WEEK = 7

/** The item counts from which a day has one, two and three dots: a note, some use, a busy day. */
const DOT_THRESHOLDS = [1, 3, 6]

/** Returns the whole weeks that the month of `date` touches. */
export function listWeeks(date: Date, firstWeekday: Day): Date[][] {
  const month = { start: startOfMonth(date), end: endOfMonth(date) }
  return eachWeekOfInterval(month, { weekStartsOn: firstWeekday }).map(
    (weekStart) =>
      Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
        addDays(weekStart, index)
      )
  )
}

export function getDotCount(itemCount: number): number {
  return DOT_THRESHOLDS.filter((threshold) => itemCount >= threshold).length
}
