import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import {
  MAX_SOCKET_SIZE,
  MAX_SOCKETS_PER_PIECE,
  MAX_TALISMAN_SKILLS,
  type Socket,
} from '../../../../core/builds'
import { getSkill, SOCKET_TYPES, type SkillLevel } from '../../../../core/catalog'
import { SocketMark } from '../../../components/art'
import { Pips, Text } from '../../../components/atoms'
import { Row, RowGroup, Section, Stepper } from '../../../components/molecules'
import { SkillPickerSheet } from '../../compendium/pickers/SkillPickerSheet'

const SOCKET_LABELS = { weapon: 'Weapon slot', armor: 'Armor slot' }

interface FieldProps<Entry> {
  entries: Entry[]
  onChange: (entries: Entry[]) => void
}

/** Stepping a level down to zero removes the skill. */
export function TalismanSkillsField({ entries, onChange }: FieldProps<SkillLevel>): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false)

  function setLevel(skillId: string, level: number): void {
    onChange(
      entries
        .map((entry) => (entry.skillId === skillId ? { skillId, level } : entry))
        .filter((entry) => entry.level > 0),
    )
  }

  return (
    <Section title="Skills" detail={`${entries.length} of ${MAX_TALISMAN_SKILLS}`}>
      <RowGroup>
        {entries.map(({ skillId, level }) => {
          const { name, maxLevel } = getSkill(skillId)
          return (
            <View key={skillId} className="flex-row items-center gap-3 py-2">
              <View className="flex-1 gap-1">
                <Text variant="label">{name}</Text>
                <Pips level={level} maxLevel={maxLevel} />
              </View>
              <Stepper
                label={name}
                value={level}
                min={0}
                max={maxLevel}
                onChange={(nextLevel) => setLevel(skillId, nextLevel)}
              />
            </View>
          )
        })}
        {entries.length < MAX_TALISMAN_SKILLS && (
          <Row
            icon={Plus}
            title="Add skill"
            trailing={null}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </RowGroup>
      <SkillPickerSheet
        isVisible={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        kinds={['weapon', 'armor']}
        excludedSkillIds={entries.map(({ skillId }) => skillId)}
        onSelect={(skill) => onChange([...entries, { skillId: skill.id, level: 1 }])}
      />
    </Section>
  )
}

/** Stepping a size down to zero removes the socket. */
export function TalismanSocketsField({ entries, onChange }: FieldProps<Socket>): ReactElement {
  const addableTypes = entries.length < MAX_SOCKETS_PER_PIECE ? SOCKET_TYPES : []

  function setSize(socketIndex: number, size: number): void {
    onChange(
      entries
        .map((socket, index) => (index === socketIndex ? { ...socket, size } : socket))
        .filter((socket) => socket.size > 0),
    )
  }

  return (
    <Section title="Slots" detail={`${entries.length} of ${MAX_SOCKETS_PER_PIECE}`}>
      <RowGroup>
        {entries.map(({ type, size }, index) => (
          <View key={index} className="flex-row items-center gap-3 py-2">
            <SocketMark kind={type} size={size} />
            <Text variant="label" className="flex-1">
              {SOCKET_LABELS[type]}
            </Text>
            <Stepper
              label={`slot ${index + 1} size`}
              value={size}
              min={0}
              max={MAX_SOCKET_SIZE}
              onChange={(nextSize) => setSize(index, nextSize)}
            />
          </View>
        ))}
        {addableTypes.map((type) => (
          <Row
            key={type}
            icon={Plus}
            title={`Add ${type} slot`}
            trailing={null}
            onPress={() => onChange([...entries, { type, size: 1 }])}
          />
        ))}
      </RowGroup>
    </Section>
  )
}
