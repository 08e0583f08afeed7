import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { Button } from '../../../components/atoms'
import { equipOnDraft } from '../../../features/compendium/equip-on-draft'
import type { PageAction } from '../../../features/compendium/model'
import { showToast } from '../../../features/feedback/toasts'
import type { RootNavigation } from '../../../navigation/routes'

export function EntryActionButton({ action }: { action: PageAction }): ReactElement {
  const navigation = useNavigation<RootNavigation>()

  function openEditor(): void {
    navigation.navigate('BuildEditor', undefined, { pop: true })
  }

  function equipItems(itemIds: string[]): void {
    if (equipOnDraft(itemIds)) openEditor()
    else
      showToast({
        tone: 'info',
        message: 'Your open build has no free slot that fits this decoration.',
      })
  }

  function runAction(): void {
    if (action.type === 'equip') equipItems(action.itemIds)
    else if (action.type === 'optimize')
      navigation.navigate('Optimizer', { skillId: action.skillId }, { pop: true })
    else navigation.navigate('Matchmaker', action.target)
  }

  return <Button label={action.label} onPress={runAction} />
}
