import * as catalog from '../../../../core/catalog'
import { isTextAllowed } from '../text-filter'

it('allows every name in the catalog', () => {
  const names = [
    ...catalog.listWeapons(),
    ...catalog.listArmor(),
    ...catalog.listArmorSets(),
    ...catalog.listDecorations(),
    ...catalog.listTalismans(),
    ...catalog.listSkills(),
    ...catalog.listMonsters(),
    ...catalog.listSmallMonsters(),
    ...catalog.listQuests(),
    ...catalog.listMaterials(),
  ].map(({ name }) => name)
  const translatedNames = catalog.listSkillTranslations().flatMap((skill) => skill.names)

  expect(names.length).toBeGreaterThan(2_000)
  expect([...names, ...translatedNames].filter((name) => !isTextAllowed(name))).toEqual([])
})

it.each([
  'damn, that hit like shit',
  'a chink in its armor',
  'désolé, je suis en retard',
  'el Diablos negro',
  'fire retardant mantle',
  '一緒に狩りに行こう',
])('allows %j', (text) => expect(isTextAllowed(text)).toBe(true))

it.each([
  'retard',
  'RETARD',
  'r3t4rd',
  'retaaaard',
  'ｒｅｔａｒｄ',
  'ret\u200bard',
  'rétàrd',
  'xXretardXx',
])('refuses the spelling %j', (text) => expect(isTextAllowed(text)).toBe(false))
