import SearchX from 'lucide-react-native/icons/search-x'
import { useDeferredValue, useState, type ReactElement } from 'react'

import {
  getSkillDescriptions,
  listSkills,
  SKILL_KIND_LABELS,
  SKILL_KINDS,
  type Skill,
  type SkillKind,
} from '../../../../core/catalog'
import { filterByQuery } from '../../../../core/catalog/search'
import { SkillGlyph } from '../../../components/art'
import { Chip } from '../../../components/atoms'
import { ChipRow, EmptyView, Row, SearchField } from '../../../components/molecules'
import { ListSheet, type SheetVisibility } from '../../../components/organisms'

interface SkillPickerSheetProps extends SheetVisibility {
  /** Called after `onClose`. */
  onSelect: (skill: Skill) => void
  title?: string
  kinds?: readonly SkillKind[]
  /** Offers only these skills. */
  skillIds?: readonly string[]
  excludedSkillIds?: readonly string[]
}

export function SkillPickerSheet({
  isVisible,
  onClose,
  onSelect,
  title = 'Choose a skill',
  kinds = SKILL_KINDS,
  skillIds,
  excludedSkillIds = [],
}: SkillPickerSheetProps): ReactElement {
  const [query, setQuery] = useState('')
  const [selectedKind, setSelectedKind] = useState<SkillKind | null>(null)
  const deferredQuery = useDeferredValue(query)

  const offeredSkills = (isVisible ? listSkills() : []).filter(
    ({ id, kind }) =>
      kinds.includes(kind) && (skillIds?.includes(id) ?? true) && !excludedSkillIds.includes(id),
  )
  const offeredKinds = kinds.filter((kind) => offeredSkills.some((skill) => skill.kind === kind))
  const skills = offeredSkills.filter(({ kind }) => selectedKind === null || kind === selectedKind)

  function closeSheet(): void {
    onClose()
    setQuery('')
    setSelectedKind(null)
  }

  function selectSkill(skill: Skill): void {
    closeSheet()
    onSelect(skill)
  }

  function selectBestMatch(): void {
    const [bestMatch] = filterByQuery(skills, query, 'skill')
    if (bestMatch && query.trim() !== '') selectSkill(bestMatch)
  }

  return (
    <ListSheet
      title={title}
      isVisible={isVisible}
      onClose={closeSheet}
      toolbar={
        <>
          <SearchField
            placeholder="Search skills"
            onChangeText={setQuery}
            onSubmit={selectBestMatch}
          />
          {offeredKinds.length > 1 && (
            <ChipRow>
              {offeredKinds.map((kind) => (
                <Chip
                  key={kind}
                  role="checkbox"
                  label={SKILL_KIND_LABELS[kind]}
                  isSelected={kind === selectedKind}
                  onPress={() => setSelectedKind(kind === selectedKind ? null : kind)}
                />
              ))}
            </ChipRow>
          )}
        </>
      }
      data={filterByQuery(skills, deferredQuery, 'skill')}
      keyExtractor={({ id }) => id}
      scrollResetKey={`${selectedKind}/${deferredQuery}`}
      renderItem={({ item: skill }) => (
        <Row
          title={skill.name}
          subtitle={getSkillDescriptions()[skill.name]?.summary}
          accessibilityLabel={skill.name}
          leading={<SkillGlyph category={skill.category} size={28} />}
          trailing={null}
          onPress={() => selectSkill(skill)}
        />
      )}
      ListEmptyComponent={
        <EmptyView
          icon={SearchX}
          title="No skill matches"
          hint="Try part of its name, like “crit”."
        />
      }
    />
  )
}
