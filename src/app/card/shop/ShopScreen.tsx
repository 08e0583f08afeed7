import type { ReactElement } from 'react'

import { COSMETIC_ITEMS } from '../../../../core/progression'
import { Text } from '../../../components/atoms'
import { Section } from '../../../components/molecules'
import { ScrollPage } from '../../../components/templates'
import type { ScreenProps } from '../../../navigation/routes'
import { AccountGate } from '../../account/AccountGate'
import { OfflineBanner } from '../../account/OfflineBanner'
import { MarksBadge } from '../MarksBadge'
import { ItemGrid } from './ItemGrid'
import { PurchasesLoader } from './PurchasesLoader'
import { SlotTabs } from './SlotTabs'

const TITLE = 'Shop'

export function ShopScreen({ route, navigation }: ScreenProps<'Shop'>): ReactElement {
  const slot = route.params?.slot ?? 'theme'
  const items = COSMETIC_ITEMS.filter((item) => item.slot === slot)
  const soldItems = items.filter((item) => !item.milestone)
  const earnedItems = items.filter((item) => item.milestone)
  return (
    <AccountGate title={TITLE}>
      {(account) => (
        <ScrollPage
          // Each tab starts at the top.
          key={slot}
          title={TITLE}
          actions={<MarksBadge amount={account.currency} />}
          toolbar={
            <>
              <OfflineBanner />
              <SlotTabs value={slot} onChange={(value) => navigation.setParams({ slot: value })} />
            </>
          }
        >
          <PurchasesLoader account={account}>
            {(purchasedIds) => (
              <ItemGrid account={account} items={soldItems} purchasedIds={purchasedIds} />
            )}
          </PurchasesLoader>
          <Section title="Earned by playing" detail="Not for sale">
            <ItemGrid account={account} items={earnedItems} />
          </Section>
          <Text variant="caption" tone="muted" className="text-center">
            Marks come from check-ins and party hunts. Nothing here is sold for money.
          </Text>
        </ScrollPage>
      )}
    </AccountGate>
  )
}
