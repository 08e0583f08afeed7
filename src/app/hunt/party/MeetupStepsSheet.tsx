import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { Meetup } from '../../../../core/hunts'
import { Badge, Card, Text } from '../../../components/atoms'
import { Sheet, type SheetVisibility } from '../../../components/organisms'
import { listMeetupSteps } from '../../../features/hunt/party/party-view'
import { MeetupCodes } from './MeetupCodes'

export function MeetupStepsSheet({
  meetup,
  ...visibility
}: SheetVisibility & { meetup: Meetup }): ReactElement {
  return (
    <Sheet title="How to join" {...visibility}>
      <Card padding="tile" className="flex-row">
        <MeetupCodes meetup={meetup} />
      </Card>
      <Card className="gap-4">
        {listMeetupSteps(meetup).map((step, index) => (
          <View key={step} className="flex-row items-start gap-3">
            <Badge label={String(index + 1)} />
            <Text className="flex-1">{step}</Text>
          </View>
        ))}
      </Card>
    </Sheet>
  )
}
