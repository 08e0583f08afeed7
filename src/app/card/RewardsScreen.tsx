import type { ReactElement } from 'react'
import { View } from 'react-native'

import {
  HUNT_REWARD,
  listMilestoneItems,
  MAX_PAID_HUNTS_PER_DAY,
  MIN_PAID_HUNT_MINUTES,
  REWARD_WEEK_DAYS,
} from '../../../core/progression'
import { Card, Deferred, Pips, Text } from '../../components/atoms'
import { Section } from '../../components/molecules'
import { ScrollPage } from '../../components/templates'
import { formatReward } from '../../features/card/format'
import { useApiQuery } from '../../features/connection'
import { formatInteger } from '../../features/formatting/numbers'
import { AccountGate, type AccountProps } from '../account/AccountGate'
import { OfflineBanner } from '../account/OfflineBanner'
import { LevelBar } from './guild-card/LevelBar'
import { CheckInPanel } from './home/CheckInPanel'
import { MarksBadge } from './MarksBadge'
import { ItemGrid } from './shop/ItemGrid'

const TITLE = 'Rewards'

function HuntRewardCard(): ReactElement {
  const paidHunts = useApiQuery('getPaidHuntCount', {}).data
  return (
    <Card className="gap-1">
      <Text variant="label">{formatReward(HUNT_REWARD)} a hunt</Text>
      <Text variant="caption" tone="muted">
        Paid when your party votes a hunt of {MIN_PAID_HUNT_MINUTES} minutes or more complete, up to{' '}
        {MAX_PAID_HUNTS_PER_DAY} times a day.
      </Text>
      {paidHunts && (
        <View className="mt-1 flex-row items-center gap-2">
          <Pips level={paidHunts.count} maxLevel={MAX_PAID_HUNTS_PER_DAY} />
          <Text variant="caption" weight="semibold">
            {paidHunts.count} of {MAX_PAID_HUNTS_PER_DAY} today
          </Text>
        </View>
      )}
    </Card>
  )
}

function RewardsPage({ account }: AccountProps): ReactElement {
  return (
    <ScrollPage
      title={TITLE}
      actions={<MarksBadge amount={account.currency} />}
      toolbar={<OfflineBanner />}
    >
      <Section title="Daily check-in" detail="Resets at 00:00 UTC">
        <CheckInPanel history={account} />
        <Text variant="caption" tone="muted">
          The reward grows until day {REWARD_WEEK_DAYS} and stays there while your streak lasts.
        </Text>
      </Section>
      <Section title="Levels">
        <View className="gap-3">
          <Card>
            <LevelBar xp={account.xp} />
          </Card>
          <ItemGrid account={account} items={listMilestoneItems('level')} />
        </View>
      </Section>
      <Deferred>
        <Section title="Party hunts" detail={`${formatInteger(account.huntsCompleted)} completed`}>
          <View className="gap-3">
            <HuntRewardCard />
            <ItemGrid account={account} items={listMilestoneItems('hunts')} />
          </View>
        </Section>
      </Deferred>
    </ScrollPage>
  )
}

export function RewardsScreen(): ReactElement {
  return <AccountGate title={TITLE}>{(account) => <RewardsPage account={account} />}</AccountGate>
}
