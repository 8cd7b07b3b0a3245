import { formatISO } from 'date-fns/formatISO'

/** `2027-01-31`, in the phone's time zone. */
export function formatLocalDate(date: Date): string {
  return formatISO(date, { representation: 'date' })
}
