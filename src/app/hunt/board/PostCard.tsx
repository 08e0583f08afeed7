import { useNavigation } from '@react-navigation/native'
import { memo, type ReactElement } from 'react'
import { View } from 'react-native'

import { WEAPON_TYPE_LABELS } from '../../../../core/catalog'
import type { LfgPost } from '../../../../core/hunts'
import { MonsterEmblem } from '../../../components/art'
import { Badge, Button, Card, Text, Touchable } from '../../../components/atoms'
import { Avatar } from '../../../components/cosmetics'
import { getPostView } from '../../../features/hunt/board/board'
import { getQuestView } from '../../../features/hunt/format'
import type { RootNavigation } from '../../../navigation/routes'
import type { AccountProps } from '../../account/AccountGate'
import { JoinButton } from './JoinButton'

export const PostCard = memo(function PostCard({
  post,
  account,
  now,
}: AccountProps & { post: LfgPost; now: number }): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  const { title, monsterId } = getQuestView(post.questId)
  const { details, seats, weaponRequest, isOwn, refusalReason } = getPostView(post, account, now)
  const isFull = post.status === 'full'
  const weaponNames = post.members.flatMap(({ mainWeapon }) =>
    mainWeapon ? WEAPON_TYPE_LABELS[mainWeapon] : [],
  )
  const author = post.members.find(({ id }) => id === post.authorId)
  const openParty = (): void => navigation.navigate('PartyRoom', { partyId: post.partyId })

  return (
    <Card padding="tile" testID="post" className="gap-2">
      <Touchable accessibilityHint="Shows the party" onPress={openParty} className="gap-2">
        <View className="flex-row items-center gap-2.5">
          <MonsterEmblem monsterId={monsterId} size={44} />
          <View className="flex-1">
            <Text variant="subtitle" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" tone="muted">
              {details}
            </Text>
          </View>
          <Badge label={seats} tone={isFull ? 'muted' : 'highlight'} />
        </View>
        {author ? (
          <Text>
            <Text weight="semibold">{author.displayName}</Text>
            {post.note ? `: ${post.note}` : ' is hosting'}
          </Text>
        ) : (
          post.note !== '' && <Text>{post.note}</Text>
        )}
      </Touchable>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-2">
          <View
            accessible
            role="img"
            aria-label={`Weapons: ${weaponNames.join(', ')}`}
            className="flex-row gap-1"
          >
            {post.members.map((member) => (
              <Avatar
                key={member.id}
                weaponType={member.mainWeapon}
                themeId={member.equipped.theme}
                haloId={null}
                size={34}
              />
            ))}
          </View>
          {weaponRequest && !isFull ? <Badge label={weaponRequest} /> : null}
          {post.huntStartedAt !== null && <Badge label="Hunting" tone="accent" />}
        </View>
        {isOwn ? (
          <Button label="Your party" variant="outline" size="compact" onPress={openParty} />
        ) : (
          <JoinButton postId={post.id} variant={isFull || refusalReason ? 'outline' : 'primary'} />
        )}
      </View>
      {refusalReason ? (
        <Text variant="caption" tone="accent">
          {refusalReason}
        </Text>
      ) : null}
    </Card>
  )
})
