import type { PropsWithChildren, ReactElement } from 'react'
import { AppText } from './AppText'

/** A remark below a card or a list. */
export function Footnote({ children }: PropsWithChildren): ReactElement {
  return (
    <AppText variant="caption" color="textSecondary">
      {children}
    </AppText>
  )
}
