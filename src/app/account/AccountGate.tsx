import { Fragment, type ReactElement, type ReactNode } from 'react'

import type { Account } from '../../../core/contract/hunter'
import { Card, Icon } from '../../components/atoms'
import { ScrollPage } from '../../components/templates'
import { useSessionStore } from '../../features/account/session-store'
import { BannedPage } from './BannedPage'
import { BenefitRow } from './BenefitRow'
import { SceneHeading } from './SceneHeading'
import { SIGN_IN_PROMPTS } from './sign-in-prompts'
import { SignInButtons } from './SignInButtons'

export interface AccountProps {
  account: Account
}

export interface AccountGateProps {
  feature?: keyof typeof SIGN_IN_PROMPTS
  title: string
  /** Header buttons that a guest can use. */
  guestActions?: ReactNode
  /** What a guest can use without an account, shown under the invitation. */
  guestContent?: ReactNode
  /** Shows `children` to a banned hunter too. */
  allowsBanned?: boolean
  children: (account: Account) => ReactNode
}

/** Shows `children` to a signed-in hunter, and tells a guest what signing in brings. */
export function AccountGate({
  feature = 'card',
  title,
  guestActions,
  guestContent,
  allowsBanned,
  children,
}: AccountGateProps): ReactElement {
  const account = useSessionStore((state) => state.account)
  if (account?.bannedAt && !allowsBanned) return <BannedPage title={title} />
  if (account) return <Fragment key={account.id}>{children(account)}</Fragment>

  const { heading, benefits } = SIGN_IN_PROMPTS[feature]
  return (
    <ScrollPage title={title} actions={guestActions}>
      <SceneHeading {...heading} />
      <Card className="gap-4">
        {benefits.map(({ icon, ...wording }) => (
          <BenefitRow
            key={wording.title}
            picture={<Icon source={icon} size={24} strokeWidth={1.75} tone="brand" />}
            {...wording}
          />
        ))}
        <SignInButtons />
      </Card>
      {guestContent}
    </ScrollPage>
  )
}
