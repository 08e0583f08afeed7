import type { ReactElement } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { View } from 'react-native'

import { MINUTE_MS } from '../../../core/common/time'
import { MAX_NOTE_LENGTH } from '../../../core/contract/hunt'
import { REGION_NAMES } from '../../../core/contract/hunter'
import { countCharacters } from '../../../core/contract/text'
import { getLowestRank, POST_LIFETIME_MS, type Party } from '../../../core/hunts'
import { Button, Text } from '../../components/atoms'
import { FormTextField, Row, RowGroup } from '../../components/molecules'
import { ScrollPage } from '../../components/templates'
import { useIsOffline } from '../../features/connection'
import { usePostForm } from '../../features/hunt/board/use-post-form'
import { useHuntStore } from '../../features/hunt/hunt-store'
import type { ScreenProps } from '../../navigation/routes'
import type { AccountProps } from '../account/AccountGate'
import { OfflineBanner } from '../account/OfflineBanner'
import { WeaponTypeChip } from '../builds/parts/WeaponTypeChip'
import { useDiscardGuard } from '../shell/use-discard-guard'
import { HuntGate } from './HuntGate'
import { InPartyNotice } from './parts/InPartyNotice'
import { QuestField } from './parts/QuestField'

const TITLE = 'Post a hunt'

function CreatePostPage({
  account,
  navigation,
  route,
}: AccountProps & ScreenProps<'CreatePost'>): ReactElement {
  const party = useHuntStore((state) => state.party)
  const isFollower = party !== null && party.leaderId !== account.id
  const region = route.params?.region ?? party?.region ?? account.region
  const { control, ...form } = usePostForm({ questId: party?.questId, ...route.params, region })
  const quest = useController({ control, name: 'questId' })
  const weapon = useController({ control, name: 'weaponWanted' })
  const noteLength = countCharacters(useWatch({ control, name: 'note' }))
  const allowLeaving = useDiscardGuard(noteLength > 0 && form.isDirty)
  const isOffline = useIsOffline()

  function openRoom({ id: partyId }: Party): void {
    allowLeaving()
    // Without an earlier room in the stack, `popTo` replaces this screen.
    if (navigation.isFocused()) navigation.popTo('PartyRoom', { partyId })
  }

  return (
    <ScrollPage
      title={TITLE}
      toolbar={<OfflineBanner />}
      footer={
        <Button
          label="Post"
          isBusy={form.isSubmitting}
          isDisabled={isOffline || isFollower}
          onPress={() => form.submitPost(openRoom)}
        />
      }
    >
      {isFollower && <InPartyNotice partyId={party.id} />}
      <QuestField
        questId={quest.field.value}
        error={quest.fieldState.error?.message}
        hunterRank={party ? getLowestRank(party.members) : account.hunterRank}
        onSelect={form.selectQuest}
      />
      <View className="flex-row gap-3">
        <FormTextField
          control={control}
          name="rankMin"
          label="Lowest rank"
          inputMode="numeric"
          className="flex-1"
        />
        <FormTextField
          control={control}
          name="rankMax"
          label="Highest rank"
          inputMode="numeric"
          className="flex-1"
        />
      </View>
      <RowGroup>
        <Row
          title="Weapon wanted"
          subtitle="Others can still join"
          trailing={
            <WeaponTypeChip
              label="Any weapon"
              value={weapon.field.value}
              onChange={weapon.field.onChange}
            />
          }
        />
      </RowGroup>
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="Gem farming, captures please"
        hint={`Optional · ${noteLength} / ${MAX_NOTE_LENGTH}`}
        multiline
      />
      <Text variant="caption" tone="muted">
        Listed under {REGION_NAMES[region]} for {POST_LIFETIME_MS / MINUTE_MS} minutes. You lead the
        party.
      </Text>
    </ScrollPage>
  )
}

export function CreatePostScreen(props: ScreenProps<'CreatePost'>): ReactElement {
  return (
    <HuntGate title={TITLE}>
      {(account) => <CreatePostPage account={account} {...props} />}
    </HuntGate>
  )
}
