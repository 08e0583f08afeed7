import type { ReactElement, ReactNode } from 'react'

import type { Account } from '../../../core/contract/hunter'
import { useSessionStore } from '../../features/account/session-store'
import { SocialGate } from '../account/SocialGate'

export interface AccountProps {
  account: Account
}

interface AccountGateProps {
  title: string
  guestActions?: ReactNode
  allowsBanned?: boolean
  children: (account: Account) => ReactNode
}

/** Renders a page with the signed-in account, or the invitation to sign in. */
export function AccountGate({ children, ...gateProps }: AccountGateProps): ReactElement {
  const account = useSessionStore((state) => state.account)
  return (
    <SocialGate feature="card" {...gateProps}>
      {account && children(account)}
    </SocialGate>
  )
}
