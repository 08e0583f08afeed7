import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { Button, type ButtonProps } from '../../../components/atoms'
import { useIsOffline } from '../../../features/connection'
import { useJoinPost } from '../../../features/hunt/board/use-board'
import type { RootNavigation } from '../../../navigation/routes'

/** Stays pressable on a post that looks closed to the hunter: the server decides, and says why. */
export function JoinButton({
  postId,
  ...buttonProps
}: { postId: string } & Pick<ButtonProps, 'variant' | 'size'>): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  const isOffline = useIsOffline()
  const joining = useJoinPost((party) => navigation.navigate('PartyRoom', { partyId: party.id }))
  return (
    <Button
      label="Join"
      size="compact"
      isBusy={joining.isPending && joining.variables === postId}
      isDisabled={isOffline}
      onPress={() => joining.mutate(postId)}
      className="min-w-20"
      {...buttonProps}
    />
  )
}
